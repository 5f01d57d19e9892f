import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { spacing } from '../../theme';
import { TextButton } from '../common/TextButton';

/** The legal links, after `children`. An unconfigured terms link is left out. */
export const MembershipLinks = ({ children }) => {
  const navigation = useNavigation();
  const { termsUrl } = usePlatform().config;
  const { openUrl } = useExternalLinks();

  return (
    <View style={styles.row}>
      {children}
      <TextButton
        title="Privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
      {termsUrl && (
        <TextButton
          role="link"
          title="Terms"
          onPress={() => openUrl(termsUrl)}
        />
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
