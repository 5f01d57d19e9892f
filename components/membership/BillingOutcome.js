import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from '../common/Notice';

const STATUS_NOTICES = {
  pending: {
    icon: 'clock-outline',
    title: 'Waiting for approval',
    message:
      'Your plan starts as soon as the store confirms the payment. You can leave this screen.',
  },
  none: {
    title: 'Nothing to restore',
    message:
      'There is no active membership on the store account this phone is signed in to.',
  },
};

/** The result of the latest store request. A cancellation shows nothing. */
export const BillingOutcome = ({ status, error }) => {
  const notice = error
    ? { tone: 'danger', message: error }
    : STATUS_NOTICES[status];
  useAnnouncement(notice?.message);
  return notice ? <Notice {...notice} /> : null;
};
