import { useNavigation } from '@react-navigation/native';
import {
  FREE_NOTES_PER_DAY,
  MEMBER_NOTES_PER_DAY,
} from '../../../constants/social';
import { useIsMember } from '../../../hooks/membership/useIsMember';
import { SpotIllustration } from '../../art/SpotIllustration';
import { Button } from '../../common/Button';
import { Dialog } from '../../common/Dialog';

/** Says that today's notes are used up, and offers membership to a free user. */
export const NoteCapDialog = ({ onClose }) => {
  const navigation = useNavigation();
  const isMember = useIsMember();
  const noteLimit = isMember ? MEMBER_NOTES_PER_DAY : FREE_NOTES_PER_DAY;
  const offer = isMember
    ? ''
    : ` Members can send ${MEMBER_NOTES_PER_DAY} a day.`;

  const openMembership = () => {
    onClose();
    navigation.navigate('Membership');
  };

  return (
    <Dialog
      art={<SpotIllustration name="notes" size={140} />}
      title={`That’s today’s ${noteLimit} notes`}
      message={`You get ${noteLimit} more at midnight.${offer}`}
      onClose={onClose}
    >
      {!isMember && <Button title="See membership" onPress={openMembership} />}
      <Button
        title={isMember ? 'OK' : 'Not now'}
        variant="secondary"
        onPress={onClose}
      />
    </Dialog>
  );
};
