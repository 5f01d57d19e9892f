import { createSlice } from '@reduxjs/toolkit';
import { getVisitAward, loadWallet } from '../services/walletService';

export const walletSlice = createSlice({
  name: 'wallet',
  initialState: { balance: 0, lastAwardDate: null, awardsToday: 0 },
  reducers: { walletLoaded: (_, { payload }) => payload },
});

export const { walletLoaded } = walletSlice.actions;

export const refreshWallet = () => async (dispatch, _, platform) => {
  dispatch(walletLoaded(await loadWallet(platform)));
};

export const selectBalance = state => state.wallet.balance;

export const selectNextAward = state => getVisitAward(state.wallet.awardsToday);
