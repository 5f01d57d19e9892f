import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// The system answers asynchronously. Keeping its last answer lets a component
// that animates on mount, such as a sheet, respect the setting.
let isMotionReduced = false;

const getSnapshot = () => isMotionReduced;

const subscribe = onChange => {
  const storeValue = isEnabled => {
    isMotionReduced = Boolean(isEnabled);
    onChange();
  };
  AccessibilityInfo.isReduceMotionEnabled().then(storeValue);
  const subscription = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    storeValue,
  );
  return () => subscription.remove();
};

/** Returns true while the system's Reduce Motion setting is on. */
export const useReducedMotion = () =>
  useSyncExternalStore(subscribe, getSnapshot);
