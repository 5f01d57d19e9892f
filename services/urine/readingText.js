import { getUrineFlag, hasHiddenShade } from '../../constants/urineFlags';
import { getUrineShade, LIGHT_BAND } from '../../constants/urineScale';
import { isUsableReading } from './readings';

export const getBandLabel = (band, hydrationTipsOn) =>
  hydrationTipsOn ? band.label : band.neutralLabel;

/** For example "3 · Light yellow". */
export const getShadeTitle = colour =>
  `${colour} · ${getUrineShade(colour).name}`;

/** The accessible name of a shade, such as "Colour 3, Light yellow, Hydrated". */
export const getShadeLabel = (colour, hydrationTipsOn) => {
  const { name, band } = getUrineShade(colour);
  return `Colour ${colour}, ${name}, ${getBandLabel(band, hydrationTipsOn)}`;
};

/** The numbers and flags of `readings` as spoken text, such as "5, 3 (cloudy)". */
export const formatReadings = readings =>
  readings
    .map(({ urineColour, urineFlags }) => {
      const flagNames = urineFlags.map(value =>
        getUrineFlag(value).name.toLowerCase(),
      );
      return flagNames.length > 0
        ? `${urineColour} (${flagNames.join(', ')})`
        : urineColour;
    })
    .join(', ');

const MORNING_NOTE = 'Darker is normal first thing.';

const isDarkFirstReading = ({ colour, isFirstOfMorning }) =>
  isFirstOfMorning && getUrineShade(colour).band !== LIGHT_BAND;

const describeMeaning = ({
  colour,
  flags,
  isFirstOfMorning,
  hydrationTipsOn,
}) => {
  const { band, tip } = getUrineShade(colour);
  if (hasHiddenShade(flags)) {
    return 'The closest in lightness will do.';
  }
  if (isDarkFirstReading({ colour, isFirstOfMorning })) {
    return MORNING_NOTE;
  }
  return hydrationTipsOn
    ? tip
    : `In the ${band.neutralLabel.toLowerCase()} range.`;
};

const describeComparison = ({ colour, flags, previousReading }) => {
  if (hasHiddenShade(flags)) {
    return 'Left out of your colour figures.';
  }
  if (!previousReading || !isUsableReading(previousReading)) {
    return null;
  }
  const previousColour = previousReading.urineColour;
  if (!colour) {
    return `Last time: ${getShadeTitle(previousColour)}`;
  }
  if (colour === previousColour) {
    return 'The same as last time.';
  }
  return `${
    colour < previousColour ? 'Lighter' : 'Darker'
  } than last time (${previousColour}).`;
};

/**
 * Returns the `{title, meaning, detail}` lines for `selection`: `{colour, flags,
 * previousReading, isFirstOfMorning, hydrationTipsOn}`. `colour` may be null.
 */
export const describeSelection = selection => {
  const detail = describeComparison(selection);
  if (selection.colour) {
    return {
      title: getShadeTitle(selection.colour),
      meaning: describeMeaning(selection),
      detail,
    };
  }
  return {
    title: 'Pick a shade',
    meaning: hasHiddenShade(selection.flags)
      ? 'Choose the closest in lightness.'
      : 'Tap a vial, or slide across.',
    detail,
  };
};

/** As `describeSelection`, but names the band, since a drinking tip is stale for a past visit. */
export const describeSavedReading = selection => {
  const { colour, flags, hydrationTipsOn } = selection;
  const title = getShadeTitle(colour);
  const detail = describeComparison(selection);
  if (hasHiddenShade(flags)) {
    return { title, meaning: 'The closest in lightness.', detail };
  }
  const bandLabel = getBandLabel(getUrineShade(colour).band, hydrationTipsOn);
  return {
    title,
    meaning: isDarkFirstReading(selection)
      ? MORNING_NOTE
      : `In the “${bandLabel}” range.`,
    detail,
  };
};
