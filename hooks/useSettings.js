import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectSettings, updateSettings } from '../store/settingsSlice';
import { logError } from '../utils/errors';
import { useToast } from './useToast';

export const useSettings = () => useSelector(selectSettings);

/** Re-renders only when the setting `name` changes. */
export const useSetting = name =>
  useSelector(state => selectSettings(state)[name]);

/** Returns `changeSettings(changes)`, which reports a failed write in a toast. */
export const useChangeSettings = () => {
  const dispatch = useDispatch();
  const showToast = useToast();

  return useCallback(
    changes => {
      try {
        dispatch(updateSettings(changes));
      } catch (error) {
        logError('Saving settings', error);
        showToast({
          tone: 'error',
          message: 'That setting couldn’t be saved. Try again.',
        });
      }
    },
    [dispatch, showToast],
  );
};
