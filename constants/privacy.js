export const PRIVACY_INTRO = {
  illustration: 'privacy',
  title: 'Your visits stay yours',
  message:
    'There’s no account. Your records stay on this phone and never reach our server.',
};

const BACKUP_FACT = {
  icon: 'cellphone-remove',
  title: 'Lose the phone, lose the records',
  text: 'Phone backups leave them out. They’re lost with the phone unless you back them up or sync them in Settings.',
};

const TOILETS_FACT = {
  icon: 'map-marker-outline',
  title: 'Toilet searches',
  text: 'These send a position rounded to about 100 m, with no ID.',
};

/** The short form, for onboarding. It lists everything that the server receives. */
export const PRIVACY_SUMMARY = [
  {
    icon: 'server-outline',
    title: 'What our server receives',
    text: 'An anonymous ID, your display name, invite code, friends, notes and gifts, and “sitting” or “stood” for the live count, which you can turn off in Settings.',
  },
  TOILETS_FACT,
  BACKUP_FACT,
];

export const PRIVACY_SECTIONS = [
  {
    title: 'On your phone',
    facts: [
      {
        icon: 'cellphone-lock',
        title: 'Everything you log',
        text: 'Times, types, colours, feelings and visit notes. They leave only when you share, export or sync them, or add a symptom to Apple Health.',
      },
      BACKUP_FACT,
    ],
  },
  {
    title: 'What our server receives',
    facts: [
      {
        icon: 'incognito',
        title: 'An anonymous ID',
        text: 'A random ID and secret made on this phone, with your invite code and the display name you choose. No email address or phone number.',
      },
      {
        icon: 'account-multiple-outline',
        title: 'Friends, notes and gifts',
        text: 'Who you add or block, the wall notes you post, read or report, and the rolls you give, with their dates. Until you leave, it also keeps a scrambled receipt of each note and gift, so that none is delivered twice.',
      },
      {
        icon: 'timer-outline',
        title: '“Sitting” or “stood”',
        text: 'Sent with your ID when the timer starts and stops, for the live count. Others see only a total. It expires after 30 minutes, and you can turn it off in Settings.',
      },
      TOILETS_FACT,
    ],
  },
  {
    title: 'Good to know',
    facts: [
      {
        icon: 'eye-off-outline',
        title: 'No adverts or analytics',
        text: 'Like any website, our server sees your internet address when the app connects. Your phone’s map provider sees the area of the map you view, and your app store handles payments.',
      },
      {
        icon: 'delete-outline',
        title: 'Leave whenever you like',
        text: '“Delete all data and reset” in Settings wipes Twoply from this phone and removes you from our server, as soon as the app can reach it. If you were banned for abuse, it keeps only your anonymous ID.',
      },
    ],
  },
];
