import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { addLocalDays, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from './dates';

const padTwoDigits = value => String(value).padStart(2, '0');

const splitSeconds = totalSeconds => ({
  hours: Math.floor(totalSeconds / 3600),
  minutes: Math.floor(totalSeconds / 60) % 60,
  seconds: totalSeconds % 60,
});

/** Returns an integer with thousands separators: "12,340". */
export const formatInteger = value =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ',');

/** Returns "1 visit" or "2 visits". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatInteger(count)} ${count === 1 ? singular : plural}`;

/** Returns "03:42", or "1:03:42" from one hour. */
export const formatTimer = totalSeconds => {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  const text = `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
  return hours > 0 ? `${hours}:${text}` : text;
};

/** Returns "42 s", "3 min 42 s" or "1 h 3 min". */
export const formatDuration = totalSeconds => {
  const { hours, minutes, seconds } = splitSeconds(Math.round(totalSeconds));
  const parts = [
    hours > 0 && `${hours} h`,
    minutes > 0 && `${minutes} min`,
    seconds > 0 && hours === 0 && `${seconds} s`,
  ];
  return parts.filter(Boolean).join(' ') || '0 s';
};

/** Returns an age in its largest whole unit: "5 min", "2 h" or "3 d". */
export const formatAge = ageMs => {
  if (ageMs >= 2 * MS_PER_DAY) {
    return `${Math.floor(ageMs / MS_PER_DAY)} d`;
  }
  if (ageMs >= MS_PER_HOUR) {
    return `${Math.floor(ageMs / MS_PER_HOUR)} h`;
  }
  return `${Math.max(0, Math.floor(ageMs / MS_PER_MINUTE))} min`;
};

/** Returns "08:14" or "8:14 am" for a local time. */
export const formatLocalTime = (localTime, uses24HourClock) => {
  if (uses24HourClock) {
    return localTime;
  }
  const [hour, minute] = localTime.split(':');
  const period = Number(hour) < 12 ? 'am' : 'pm';
  return `${Number(hour) % 12 || 12}:${minute} ${period}`;
};

/** Formats a local date with a date-fns `pattern`. */
export const formatLocalDate = (localDate, pattern = 'd MMM yyyy') =>
  format(parseISO(localDate), pattern);

/** Returns "Today", "Yesterday", "Mon 4 Jan", or "Mon 4 Jan 2021" in another year. */
export const formatDayName = (localDate, today) => {
  if (localDate === today) {
    return 'Today';
  }
  if (localDate === addLocalDays(today, -1)) {
    return 'Yesterday';
  }
  const isSameYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(
    localDate,
    isSameYear ? 'EEE d MMM' : 'EEE d MMM yyyy',
  );
};
