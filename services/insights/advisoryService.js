import { getDismissalRecord } from '../../repositories/insights/advisoryRepository';
import { isDarkUrineAdvisoryDue } from '../urine/urineService';
import { findLastingChange } from './lastingChange';

/** Each rule is `(platform, {today, dismissedDate}) => Promise`, and is falsy with nothing to advise. */
const ADVISORY_RULES = {
  darkUrine: isDarkUrineAdvisoryDue,
  lastingChange: findLastingChange,
};

/** Returns the finding of the rule `name`, a key of `ADVISORY_RULES`. */
export const loadAdvisory = async (platform, { name, today }) =>
  ADVISORY_RULES[name](platform, {
    today,
    dismissedDate: getDismissalRecord(name).read(platform.keyValueStore),
  });

export const dismissAdvisory = ({ keyValueStore }, { name, today }) => {
  getDismissalRecord(name).write(keyValueStore, today);
  return today;
};
