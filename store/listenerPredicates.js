import { isAnyOf } from '@reduxjs/toolkit';
import { selectIsEnabled } from './launchSlice';

/** Returns a predicate that is true when the result of `select` turns true. */
export const createRisingPredicate = select => (_, state, previousState) =>
  select(state) && !select(previousState);

/**
 * Returns the predicate of a listener that keeps something in step with the
 * store. It is true when features become enabled and, while they are, for each
 * of `events` and each change in the result of one of `selectors`.
 */
export const createUpdatePredicate = ({ events = [], selectors = [] }) => {
  const isUpdateEvent = isAnyOf(...events);
  return (action, state, previousState) =>
    selectIsEnabled(state) &&
    (isUpdateEvent(action) ||
      [selectIsEnabled, ...selectors].some(
        select => select(state) !== select(previousState),
      ));
};
