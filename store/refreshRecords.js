import { recordsChanged } from './events';
import { localApi, RECORDS_TAG } from './localApi';
import { refreshWallet } from './walletSlice';

/** Dispatch after a write of only rolls or owned items. Never rejects. */
export const refreshRolls = () => async dispatch => {
  await dispatch(refreshWallet());
  dispatch(recordsChanged());
};

/** Dispatch after a write that can include visits. Never rejects. */
export const refreshRecords = () => dispatch => {
  dispatch(localApi.util.invalidateTags([RECORDS_TAG]));
  return dispatch(refreshRolls());
};
