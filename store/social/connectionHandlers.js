import {
  describeNewGifts,
  describeNewNotes,
  describeOutboxItem,
} from '../../services/social/socialText';
import { getUserMessage } from '../../utils/errors';
import { refreshRolls } from '../refreshRecords';
import { selectToast, toastShown } from '../toastSlice';
import { selectSyncErrorMessage } from './socialSelectors';
import { noteDelivered, presenceSent, socialStateChanged } from './socialSlice';

const SYNC_FAILURE_MESSAGE = 'Friends couldn’t be updated. Try again.';

/** Returns the callbacks through which a connection updates the store. */
export const createConnectionHandlers = (dispatch, getState) => {
  // An update must not replace a toast that offers an action of its own, such as Undo.
  const showUpdateToast = toast => {
    if (!selectToast(getState())?.button) {
      dispatch(toastShown(toast));
    }
  };

  // Notes and gifts often arrive together, and one must not hide the other.
  const announceArrival = (topic, message) => {
    const current = selectToast(getState());
    showUpdateToast(
      current?.topic && current.topic !== topic
        ? { message: `${current.message}\n${message}` }
        : { topic, message },
    );
  };

  return {
    cache: {
      onChange: cache => dispatch(socialStateChanged({ cache })),
      onNotesReceived: notes =>
        announceArrival('notes', describeNewNotes(notes)),
    },
    outbox: {
      onChange: outbox => dispatch(socialStateChanged({ outbox })),
      onDelivered: async item => {
        if (item.type === 'note') {
          dispatch(noteDelivered(item));
          return;
        }
        showUpdateToast({ message: `Sent ${describeOutboxItem(item)}` });
        await dispatch(refreshRolls());
      },
      onRefused: (item, reason) =>
        showUpdateToast({
          tone: 'error',
          message: `${describeOutboxItem(item)} not sent. ${reason}`,
        }),
    },
    onGiftsCredited: async newGifts => {
      await dispatch(refreshRolls());
      if (newGifts.length > 0) {
        announceArrival('gifts', describeNewGifts(newGifts));
      }
    },
    onSyncFinished: error => {
      const message = error && getUserMessage(error, SYNC_FAILURE_MESSAGE);
      if (message !== selectSyncErrorMessage(getState())) {
        dispatch(socialStateChanged({ syncErrorMessage: message }));
      }
    },
    onPresenceSent: () => dispatch(presenceSent()),
  };
};
