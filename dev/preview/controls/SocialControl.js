import { useState } from 'react';
import { createId } from '../../../utils/ids';
import { ControlCheckbox } from './ControlCheckbox';
import { ControlSection } from './ControlSection';

export const SocialControl = ({ platform: { demoFriend, network, push } }) => {
  const [status, setStatus] = useState(null);

  const commands = {
    'Show its code': demoFriend.getInviteCode,
    'Add me': demoFriend.addUser,
    'Send me a note': demoFriend.sendNote,
    'Send me 5 rolls': demoFriend.sendRolls,
    'Emit a push event': () => push.emitEvent({ type: 'note', id: createId() }),
  };

  const runCommand = async command => {
    try {
      setStatus((await command()) ?? 'Done.');
    } catch (error) {
      setStatus(error.message);
    }
  };

  return (
    <ControlSection
      title="Network and demo friend"
      description="The demo friend is a second account on the local server."
    >
      <ControlCheckbox
        label="Offline"
        defaultChecked={!network.isOnline()}
        onChange={isOffline => network.setOnline(!isOffline)}
      />
      <div className="button-row">
        {Object.entries(commands).map(([title, command]) => (
          <button key={title} onClick={() => runCommand(command)}>
            {title}
          </button>
        ))}
      </div>
      <p role="status">{status}</p>
    </ControlSection>
  );
};
