import { createSlice } from '@reduxjs/toolkit';
import { getVisitAward, loadWallet } from '../services/walletService';
import { logFailure } from '../utils/errors';

export const walletSlice = createSlice({
  name: 'wallet',
  initialState: { balance: 0, lastAwardDate: null, awardsToday: 0 },
  reducers: { walletLoaded: (_, { payload }) => payload },
});

export const { walletLoaded } = walletSlice.actions;

/** Never rejects, so that a committed write is not reported as failed. */
export const refreshWallet = () => (dispatch, _, platform) =>
  logFailure('Reading the wallet', async () => {
    dispatch(walletLoaded(await loadWallet(platform)));
  });

export const selectBalance = state => state.wallet.balance;

export const selectNextAward = state => getVisitAward(state.wallet.awardsToday);
