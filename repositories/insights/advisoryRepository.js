import { defineRecord } from '../keyValueRecord';

/** The local date on which the advisory `name` was last dismissed, or null. */
export const getDismissalRecord = name =>
  defineRecord(`${name}AdvisoryDismissedDate`, null);
