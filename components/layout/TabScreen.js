import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { IconButton } from '../common/IconButton';
import { BalancePill } from './BalancePill';
import { ScreenHeader } from './ScreenHeader';

/** The frame of a tab. `children` fill the space under the header. */
export const TabScreen = ({ title, subtitle, children }) => {
  const navigation = useNavigation();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader title={title} subtitle={subtitle}>
        <BalancePill />
        <IconButton
          icon="cog"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
          style={styles.settingsButton}
        />
      </ScreenHeader>
      {children}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  settingsButton: { marginRight: -spacing.sm },
});
