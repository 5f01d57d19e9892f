export const createFakeHaptics = () => {
  const playedEffects = [];
  return {
    playSelection: () => playedEffects.push('selection'),
    playSuccess: () => playedEffects.push('success'),
    playError: () => playedEffects.push('error'),
    playedEffects,
  };
};
