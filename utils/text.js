/** Counts code points, so that most emoji count as one character. */
export const countCharacters = text => [...text].length;
