import { useNavigation } from '@react-navigation/native';
import { useMembershipStatus } from '../../hooks/membership/useMembershipStatus';
import { LinkRow } from '../common/LinkRow';
import { SettingsSection } from '../settings/SettingsSection';

export const MembershipSection = () => {
  const navigation = useNavigation();
  const statusText = useMembershipStatus();

  return (
    <SettingsSection title="Membership">
      <LinkRow
        icon="crown"
        title={statusText ? 'Your membership' : 'Become a member'}
        description={
          statusText ??
          'Full insights, reports and more. Or restore a purchase.'
        }
        onPress={() => navigation.navigate('Membership')}
      />
    </SettingsSection>
  );
};
