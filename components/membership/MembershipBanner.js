import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useMembershipStatus } from '../../hooks/membership/useMembershipStatus';
import { colors, radii, spacing } from '../../theme';
import { SpotIllustration } from '../art/SpotIllustration';
import { Icon } from '../common/Icon';
import { RowText } from '../common/RowText';
import { Touchable } from '../common/Touchable';

export const MembershipBanner = () => {
  const navigation = useNavigation();
  const statusText = useMembershipStatus();
  const title = statusText ? 'Your membership' : 'Become a member';
  const description =
    statusText ?? 'Full insights, reports and more. Or restore a purchase.';

  return (
    <Touchable
      label={title}
      accessibilityHint={description}
      onPress={() => navigation.navigate('Membership')}
      style={styles.banner}
    >
      <SpotIllustration name="membership" size={64} />
      <RowText title={title} description={description} />
      <Icon name="chevron-right" color="link" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
});
