export const MIN_LONG_SIT_MINUTES = 5;
export const MAX_LONG_SIT_MINUTES = 60;

export const DEFAULT_SETTINGS = {
  hydrationTipsOn: true,
  longSitMin: 15,
};
