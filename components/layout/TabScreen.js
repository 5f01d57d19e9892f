import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { IconButton } from '../common/IconButton';
import { BalancePill } from './BalancePill';
import { ScreenHeader } from './ScreenHeader';

const TabHeader = memo(({ title, subtitle }) => {
  const navigation = useNavigation();
  return (
    <ScreenHeader title={title} subtitle={subtitle}>
      <BalancePill />
      <IconButton
        icon="cog"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
        style={styles.settingsButton}
      />
    </ScreenHeader>
  );
});

/** The frame of a tab. `children` fill the space under the header. */
export const TabScreen = ({ title, subtitle, children }) => (
  <KeyboardAvoidingView behavior="padding" style={styles.screen}>
    <TabHeader title={title} subtitle={subtitle} />
    {children}
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  settingsButton: { marginRight: -spacing.sm },
});
