import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOnline } from '../../hooks/social/useConnectivity';
import { useToast } from '../../hooks/useToast';
import { canDiscard } from '../../services/social/createOutbox';
import { isPending } from '../../services/social/dailyLimits';
import { describeOutboxItem } from '../../services/social/socialText';
import {
  selectFriends,
  selectOutboxItems,
} from '../../store/social/socialSelectors';
import { discardOutboxItem } from '../../store/social/socialThunks';
import { getUserMessage } from '../../utils/errors';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';
import { NoteComposer } from './wall/NoteComposer';

const describeStatus = (item, isOnline) => {
  if (!isPending(item)) {
    return `Not sent. ${item.refusalMessage}`;
  }
  const status = isOnline ? 'Sending…' : 'Waiting for a connection.';
  return item.type === 'gift'
    ? `${status} These rolls are set aside until then.`
    : status;
};

/** The pending and refused notes and gifts for which `filter` is true. */
export const OutboxList = ({ filter = () => true }) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const items = useSelector(selectOutboxItems).filter(filter);
  const friends = useSelector(selectFriends);
  const [edit, setEdit] = useState(null);

  const discardItem = ({ id }) =>
    dispatch(discardOutboxItem(id)).catch(error =>
      showToast({
        tone: 'error',
        message: getUserMessage(error, 'That couldn’t be removed. Try again.'),
      }),
    );

  const renderItem = item => {
    const title = describeOutboxItem(item);
    const isRefused = !isPending(item);
    const friend = friends.find(({ friendId }) => friendId === item.toId);
    const discardTitle = isRefused ? 'Discard' : 'Cancel';
    const quotation = item.type === 'note' ? `“${item.text}”\n` : '';
    return (
      <Notice
        key={item.id}
        tone={isRefused ? 'danger' : 'info'}
        icon={isRefused ? 'alert-circle' : 'clock-outline'}
        title={title}
        message={quotation + describeStatus(item, isOnline)}
      >
        {canDiscard(item) && (
          <>
            {isRefused && item.type === 'note' && friend && (
              <TextButton
                title="Edit"
                label={`Edit: ${title}`}
                onPress={() => setEdit({ friend, refusedNote: item })}
              />
            )}
            <TextButton
              title={discardTitle}
              label={`${discardTitle}: ${title}`}
              onPress={() => discardItem(item)}
            />
          </>
        )}
      </Notice>
    );
  };

  return (
    <>
      {items.map(renderItem)}
      {edit && <NoteComposer {...edit} onClose={() => setEdit(null)} />}
    </>
  );
};
