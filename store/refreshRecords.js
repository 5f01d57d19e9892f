import { recordsChanged } from './events';
import { createRisingPredicate } from './listenerPredicates';
import { localApi, RECORDS_TAG, TODAY_TAG } from './localApi';
import { selectIsDraftOpen } from './visit/sessionSlice';
import { refreshWallet } from './walletSlice';

const { invalidateTags } = localApi.util;

export const invalidateRecordsTag = () => invalidateTags([RECORDS_TAG]);

/** Dispatch after a write of only rolls or owned items. Never rejects. */
export const refreshRolls = () => async dispatch => {
  await dispatch(refreshWallet());
  dispatch(recordsChanged());
};

/**
 * Dispatch after a write that can include visits. Never rejects. While the Log
 * Visit sheet is open, only today's figures are read, so that Save stays quick.
 */
export const refreshRecords = () => (dispatch, getState) => {
  dispatch(
    invalidateTags(
      selectIsDraftOpen(getState()) ? [TODAY_TAG] : [TODAY_TAG, RECORDS_TAG],
    ),
  );
  return dispatch(refreshRolls());
};

/** Runs the queries that `refreshRecords` skipped, once the sheet has closed. */
export const registerRefreshListener = startListening =>
  startListening({
    predicate: createRisingPredicate(state => !selectIsDraftOpen(state)),
    effect: (_, { dispatch }) => dispatch(invalidateRecordsTag()),
  });
