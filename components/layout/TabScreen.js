import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { BalancePill } from './BalancePill';
import { ScreenHeader } from './ScreenHeader';

/** The frame of a tab. `children` fill the space under the header. */
export const TabScreen = ({ title, subtitle, children }) => (
  <KeyboardAvoidingView behavior="padding" style={styles.screen}>
    <ScreenHeader title={title} subtitle={subtitle}>
      <BalancePill />
    </ScreenHeader>
    {children}
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
