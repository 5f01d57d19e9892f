import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { toastShown } from '../store/toastSlice';

/** Returns `showToast({message, tone?, button?})`. */
export const useToast = () => {
  const dispatch = useDispatch();
  return useCallback(toast => dispatch(toastShown(toast)), [dispatch]);
};
