const NON_METRIC_REGIONS = ['US', 'LR', 'MM'];
const ISO_MONDAY = 1;

const getBrowserLocale = () => new Intl.Locale(navigator.language).maximize();

export const locale = {
  getUtcOffsetMinutes: timestampMs =>
    0 - new Date(timestampMs).getTimezoneOffset(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  getFirstWeekday: () =>
    (getBrowserLocale().getWeekInfo?.().firstDay ?? ISO_MONDAY) % 7,
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions().hour12,
  usesMetricSystem: () =>
    !NON_METRIC_REGIONS.includes(getBrowserLocale().region),
};
