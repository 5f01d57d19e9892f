export const DISCLAIMER_INTRO = {
  illustration: 'doctor',
  title: 'A diary, not a doctor',
  message:
    'Twoply helps you notice patterns. It isn’t medical advice, and it can’t diagnose anything.',
};

export const SEE_DOCTOR_FACT = {
  icon: 'stethoscope',
  title: 'See a doctor',
  text: 'If you see blood, even once, or a change in your habits lasts three weeks.',
};

export const DISCLAIMER_SECTIONS = [
  {
    title: 'When to get help',
    facts: [
      SEE_DOCTOR_FACT,
      {
        icon: 'clock-alert-outline',
        title: 'Ask for an urgent appointment',
        text: 'For blood in urine, black or dark red stool, or bloody diarrhea.',
      },
      {
        icon: 'ambulance',
        title: 'Get emergency help',
        text: 'If bleeding won’t stop, the water turns red or you see large clots.',
      },
    ],
  },
  {
    title: 'What the app can’t tell you',
    facts: [
      {
        icon: 'palette-outline',
        title: 'The charts are rough guides',
        text: 'Food, medicines, lighting and your screen all change what you see. An ordinary result doesn’t rule out a problem.',
      },
      {
        icon: 'account-heart-outline',
        title: 'Your doctor’s advice comes first',
        text: 'Especially if they limit your fluids. If you feel unwell or worried, don’t wait for the app to say so.',
      },
    ],
  },
];
