export const MIN_LONG_SIT_MINUTES = 5;
export const MAX_LONG_SIT_MINUTES = 60;

export const DEFAULT_SETTINGS = {
  onboardingDone: false,
  hydrationTipsOn: true,
  remindMissedDay: false,
  remindTime: '20:00',
  remindLongSit: false,
  longSitMin: 15,
  presenceOn: true,
  healthOn: false,
  healthPromptOn: true,
  syncOn: false,
  lockOn: false,
  iconId: 'default',
  islandSkin: 'default',
};
