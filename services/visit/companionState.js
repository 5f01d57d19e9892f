import { getUrineCompanionLine } from '../urine/companionLines';

const TAP_LINES = [
  'That tickles!',
  'I’m on a roll today.',
  'Soft, strong and on your side.',
  'Your secrets are safe with me.',
];

const getSaveState = ({ visit, awardedRolls }, settings) => {
  if (visit.bloodSeen) {
    return { mood: 'idle', speech: 'Logged. Please have a doctor check that.' };
  }
  if (visit.feeling === 'painful') {
    return { mood: 'idle', speech: 'Logged. I’m sorry that one hurt.' };
  }
  if (visit.urineColour !== null) {
    return {
      mood: visit.urineFlags.length > 0 ? 'idle' : 'celebrating',
      speech: getUrineCompanionLine(visit, settings),
    };
  }
  return {
    mood: 'celebrating',
    speech:
      awardedRolls > 0 ? `All logged! +${awardedRolls} rolls` : 'All logged!',
  };
};

/** Returns the companion's `mood` and `speech`. It never encourages a longer sit. */
export const getCompanionState = ({
  isSitting,
  isLongSit,
  recentSave,
  tapCount,
  settings,
}) => {
  if (isLongSit) {
    return { mood: 'longSit', speech: 'It’s been a while. Time to stand up?' };
  }
  if (isSitting) {
    return { mood: 'sitting', speech: 'I’m right here' };
  }
  if (recentSave) {
    return getSaveState(recentSave, settings);
  }
  const idleLines = ['Ready when you are', ...TAP_LINES];
  return { mood: 'idle', speech: idleLines[tapCount % idleLines.length] };
};
