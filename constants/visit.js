export const MAX_DURATION_SEC = 10800;
export const MAX_NOTE_LENGTH = 500;
export const MAX_SCROLLING_APP_LENGTH = 30;

export const VISIT_KINDS = [
  { value: 'stool', label: 'Stool' },
  { value: 'urine', label: 'Urine' },
  { value: 'both', label: 'Both' },
];

export const FEELINGS = [
  { value: 'great', label: 'Great' },
  { value: 'ok', label: 'OK' },
  { value: 'strained', label: 'Strained' },
  { value: 'painful', label: 'Painful' },
  { value: 'urgent', label: 'Urgent' },
];

/** The form's preselected kind and its app chips before any visit is logged. */
export const INITIAL_FORM_DEFAULTS = {
  kind: 'stool',
  scrollingApps: [
    'Instagram',
    'TikTok',
    'YouTube',
    'Reddit',
    'News',
    'Messages',
  ],
};

export const includesStool = kind => kind !== 'urine';

export const includesUrine = kind => kind !== 'stool';

export const getFeelingLabel = feeling =>
  FEELINGS.find(({ value }) => value === feeling).label;
