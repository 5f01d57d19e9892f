import {
  asteriskCensorStrategy,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  TextCensor,
} from 'obscenity';

const censor = new TextCensor().setStrategy(asteriskCensorStrategy());
let matcher;

// Compiling the patterns is deferred to keep it out of launch.
const getMatcher = () => {
  matcher ??= new RegExpMatcher({
    ...englishDataset.build(),
    ...englishRecommendedTransformers,
  });
  return matcher;
};

export const hasBlockedWord = text => getMatcher().hasMatch(text);

/** Replaces the letters of each blocked word with asterisks. */
export const maskBlockedWords = text =>
  censor.applyTo(text, getMatcher().getAllMatches(text));
