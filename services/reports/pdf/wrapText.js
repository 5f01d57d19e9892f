const splitWord = (word, canFit) => {
  const parts = [''];
  for (const character of word) {
    const lastPart = parts[parts.length - 1];
    if (lastPart === '' || canFit(lastPart + character)) {
      parts[parts.length - 1] += character;
    } else {
      parts.push(character);
    }
  }
  return parts;
};

const wrapParagraph = (paragraph, canFit) => {
  const lines = [];
  for (const word of paragraph.split(' ')) {
    const extendedLine =
      lines.length > 0 && `${lines[lines.length - 1]} ${word}`;
    if (extendedLine && canFit(extendedLine)) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(...(canFit(word) ? [word] : splitWord(word, canFit)));
    }
  }
  return lines;
};

/** Returns the lines of `text` for which `canFit(line)` holds. A word longer than a line is split. */
export const wrapText = (text, canFit) =>
  text.split('\n').flatMap(paragraph => wrapParagraph(paragraph, canFit));
