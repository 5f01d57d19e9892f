import { getUrineFlag, hasHiddenShade } from '../../constants/urineFlags';
import { MORNING } from '../../constants/urineRules';
import {
  DARK_BAND,
  getUrineShade,
  LIGHT_BAND,
} from '../../constants/urineScale';
import { getTimeOfDay } from './readings';

/** Ply's response to a saved `visit`, at most 60 characters, or null without a urine colour. */
export const getUrineCompanionLine = (visit, { hydrationTipsOn }) => {
  const shade = getUrineShade(visit.urineColour);
  if (!shade) {
    return null;
  }
  if (
    visit.bloodSeen ||
    visit.urineFlags.some(value => getUrineFlag(value).urgency === 'urgent')
  ) {
    return 'I’m glad you noted that. Please call a doctor today.';
  }
  if (hasHiddenShade(visit.urineFlags) || visit.urineFlags.includes('cloudy')) {
    return 'Well spotted. I’ve made a note of how it looked.';
  }
  if (shade.band !== LIGHT_BAND && getTimeOfDay(visit) === MORNING) {
    return 'Mornings often run darker. Thanks for checking in.';
  }
  if (!hydrationTipsOn) {
    return `${shade.name}, noted. Thanks for checking in.`;
  }
  if (shade.band === LIGHT_BAND) {
    return `${shade.name}. You look nicely topped up.`;
  }
  return shade.band === DARK_BAND
    ? 'Let’s get you some water, unless your fluids are limited.'
    : 'Fancy a drink soon? Not if your fluids are limited.';
};
