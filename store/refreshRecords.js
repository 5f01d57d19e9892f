import { recordsChanged } from './events';
import { localApi, RECORDS_TAG } from './localApi';
import { refreshWallet } from './walletSlice';

/** Dispatch after any write of visits, rolls or owned items. */
export const refreshRecords = () => async dispatch => {
  dispatch(localApi.util.invalidateTags([RECORDS_TAG]));
  await dispatch(refreshWallet());
  dispatch(recordsChanged());
};
