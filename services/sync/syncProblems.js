// `relinkTitle` labels the consent that a paused sync needs. A problem that
// `isTransient` is retried on a timer, and is shown only in Settings.
const PROBLEMS = {
  offline: {
    isTransient: true,
    icon: 'cloud-off-outline',
    title: 'You’re offline',
    message: 'Your changes are safe on this phone and will sync later.',
  },
  unavailable: {
    isTransient: true,
    icon: 'cloud-clock-outline',
    title: 'iCloud isn’t available right now',
    message: 'Your changes are safe on this phone and will sync later.',
  },
  signed_out: {
    title: 'Not signed in to iCloud',
    message:
      'Sign in, and allow iCloud for Twoply, in your phone’s settings. Your records stay on this phone.',
  },
  restricted: {
    title: 'iCloud is restricted',
    message:
      'Screen Time or a management profile blocks iCloud on this phone. Your records stay here.',
  },
  quota_exceeded: {
    title: 'Your iCloud storage is full',
    message: 'New changes stay on this phone until you free up some space.',
  },
  account_changed: {
    title: 'Your iCloud account has changed',
    message:
      'Sync is paused. Your records are still on this phone, and none have been sent to the new account. Syncing combines them with any that it holds.',
    relinkTitle: 'Sync with this account',
  },
  copy_deleted: {
    title: 'Your iCloud copy was deleted',
    message:
      'It was removed on another device or in iCloud settings. Sync is paused, and your records are still on this phone.',
    relinkTitle: 'Upload them again',
  },
};

const UNEXPECTED_PROBLEM = {
  isTransient: true,
  icon: 'cloud-alert',
  title: 'Sync didn’t finish',
  message: 'Your records are safe on this phone. Twoply will try again.',
};

export const isExpectedProblem = code => code in PROBLEMS;

export const getSyncProblem = code => PROBLEMS[code] ?? UNEXPECTED_PROBLEM;
