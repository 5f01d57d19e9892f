export const ROLLS_PER_VISIT = 10;
export const MAX_AWARDS_PER_DAY = 8;
