import { BRISTOL_TYPES } from '../../constants/bristol';

export const sumCounts = counts =>
  counts.reduce((sum, count) => sum + count, 0);

/** Returns the indexes of the highest count, or none when all `counts` are 0. */
export const listPeakIndexes = counts => {
  const maxCount = Math.max(...counts);
  return counts.flatMap((count, index) =>
    count > 0 && count === maxCount ? [index] : [],
  );
};

/** `bristolCounts` starts at type 1. `group` is a key of `BRISTOL_GROUPS`. */
export const countStoolsInGroup = (bristolCounts, group) =>
  sumCounts(
    bristolCounts.filter((_, index) => BRISTOL_TYPES[index].group === group),
  );
