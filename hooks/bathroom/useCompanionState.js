import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { usePlatform } from '../../context/PlatformContext';
import { getCompanionState } from '../../services/visit/companionState';
import {
  selectLastSave,
  selectRunningSession,
} from '../../store/visit/sessionSlice';
import { MS_PER_MINUTE } from '../../utils/dates';
import { useHasPassed } from '../useHasPassed';
import { useSettings } from '../useSettings';

const REACTION_DURATION_MS = 8000;

export const useCompanionState = () => {
  const { haptics } = usePlatform();
  const settings = useSettings();
  const session = useSelector(selectRunningSession);
  const lastSave = useSelector(selectLastSave);
  const [tapCount, setTapCount] = useState(0);
  const isLongSit = useHasPassed(
    session
      ? session.startedAt + settings.longSitMin * MS_PER_MINUTE
      : Infinity,
  );
  const hasReactionEnded = useHasPassed(
    lastSave ? lastSave.visit.createdAt + REACTION_DURATION_MS : 0,
  );

  const handlePress = useCallback(() => {
    haptics.playSelection();
    setTapCount(count => count + 1);
  }, [haptics]);

  return {
    ...getCompanionState({
      isSitting: session !== null,
      isLongSit,
      recentSave: hasReactionEnded ? null : lastSave,
      tapCount,
      settings,
    }),
    handlePress,
  };
};
