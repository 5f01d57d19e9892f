import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../theme';
import { TextButton } from '../common/TextButton';

/** The legal links, after `children`. An unconfigured terms link is left out. */
export const MembershipLinks = ({ children }) => {
  const navigation = useNavigation();
  const { config, linking } = usePlatform();
  const showToast = useToast();

  const openTerms = () =>
    linking.openUrl(config.termsUrl).catch(() =>
      showToast({
        tone: 'error',
        message: `The terms couldn’t be opened. They are at ${config.termsUrl}`,
      }),
    );

  return (
    <View style={styles.row}>
      {children}
      <TextButton
        title="Privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
      {config.termsUrl && (
        <TextButton role="link" title="Terms" onPress={openTerms} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.screen,
  },
});
