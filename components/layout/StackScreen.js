import { useIsFocused, useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';
import { DoubleTapGuard } from '../common/DoubleTapGuard';
import { ScreenHeader } from './ScreenHeader';

/** The frame of a pushed screen. `actions` are shown at the header's right. */
export const StackScreen = ({ title, subtitle, actions, children }) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          onBack={() => navigation.goBack()}
        >
          {actions}
        </ScreenHeader>
        <DoubleTapGuard isActive={isFocused} style={styles.content}>
          {children}
        </DoubleTapGuard>
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
});
