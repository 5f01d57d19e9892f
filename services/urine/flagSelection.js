import { getUrineFlag, URINE_FLAGS } from '../../constants/urineFlags';
import { MIN_URINE_COLOUR } from '../../constants/urineScale';

const COLOURLESS = 'colourless';

const areConflicting = (first, second) =>
  (first === COLOURLESS && getUrineFlag(second).hidesShade) ||
  (second === COLOURLESS && getUrineFlag(first).hidesShade);

/**
 * Returns the next `{colour, flags}`, with flags in `URINE_FLAGS` order.
 * Adding `colourless` selects shade 1; it and the tints replace each other.
 */
export const toggleUrineFlag = ({ colour, flags }, flagValue) => {
  if (flags.includes(flagValue)) {
    return { colour, flags: flags.filter(value => value !== flagValue) };
  }
  return {
    colour: flagValue === COLOURLESS ? MIN_URINE_COLOUR : colour,
    flags: URINE_FLAGS.map(flag => flag.value).filter(
      value =>
        value === flagValue ||
        (flags.includes(value) && !areConflicting(value, flagValue)),
    ),
  };
};

/** Drops `colourless` when `colour` contradicts it; otherwise returns `flags` itself. */
export const getFlagsForColour = (flags, colour) =>
  colour !== MIN_URINE_COLOUR && flags.includes(COLOURLESS)
    ? flags.filter(value => value !== COLOURLESS)
    : flags;

/** Resolves `flagValues` to flags, urgent ones first. */
export const getFlagsByUrgency = flagValues => {
  const flags = URINE_FLAGS.filter(flag => flagValues.includes(flag.value));
  return [
    ...flags.filter(flag => flag.urgency === 'urgent'),
    ...flags.filter(flag => flag.urgency !== 'urgent'),
  ];
};
