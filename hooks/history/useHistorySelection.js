import { useNavigation, useRoute } from '@react-navigation/native';
import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { visitSaved, visitUpdated } from '../../store/events';
import { toMonth } from '../../utils/months';
import { useToday } from '../useToday';

/** A null `month` is the current month, which changes at midnight. */
const DEFAULT_SELECTION = { month: null, selectedDate: null };

const createDaySelection = localDate => ({
  month: toMonth(localDate),
  selectedDate: localDate,
});

/**
 * Holds the month and day that History shows. The selection moves to the
 * `localDate` route parameter, and to any visit that is saved or changes date.
 */
export const useHistorySelection = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requestedDate = useRoute().params?.localDate;
  const today = useToday();
  const [selection, setSelection] = useState(DEFAULT_SELECTION);

  useEffect(() => {
    if (requestedDate) {
      setSelection(createDaySelection(requestedDate));
      // Cleared so that a second request for the same date is also a change.
      navigation.setParams({ localDate: undefined });
    }
  }, [navigation, requestedDate]);

  useEffect(
    () =>
      dispatch(
        addListener({
          matcher: isAnyOf(visitSaved, visitUpdated),
          effect: ({ payload: { visit, previousVisit } }) => {
            if (visit.localDate !== previousVisit?.localDate) {
              setSelection(
                visit.localDate === today
                  ? DEFAULT_SELECTION
                  : createDaySelection(visit.localDate),
              );
            }
          },
        }),
      ),
    [dispatch, today],
  );

  const toggleDay = useCallback(
    localDate =>
      setSelection(({ selectedDate }) => ({
        month: toMonth(localDate),
        selectedDate: selectedDate === localDate ? null : localDate,
      })),
    [],
  );

  const currentMonth = toMonth(today);
  const showMonth = useCallback(
    month =>
      setSelection(
        month === currentMonth
          ? DEFAULT_SELECTION
          : { month, selectedDate: null },
      ),
    [currentMonth],
  );

  return {
    month: selection.month ?? currentMonth,
    selectedDate: selection.selectedDate,
    toggleDay,
    showMonth,
  };
};
