import { SpotIllustration } from '../art/SpotIllustration';
import { Button } from '../common/Button';
import { StateMessage } from '../common/StateMessage';

export const EmptyHistory = ({ onAddVisit }) => (
  <StateMessage
    art={<SpotIllustration name="calendar" />}
    title="No visits yet — tap Start next time."
    message="Each visit you log will appear here, on a calendar."
  >
    <Button
      title="Add past visit"
      icon="plus"
      variant="secondary"
      onPress={onAddVisit}
    />
  </StateMessage>
);
