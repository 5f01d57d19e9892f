import { BODY_SIZE, LINE_HEIGHT } from './pdfStyle';
import { wrapText } from './wrapText';

// Together these keep the longest note within one page, so no row is ever split.
const MAX_PARAGRAPH_COUNT = 15;
const MAX_IMAGE_HEIGHT = 600;

// eslint-disable-next-line no-control-regex
const BLANK_PATTERN = /[\s\u0000-\u001f\u007f-\u009f]+/g;

/** Collapses blank space. Line breaks beyond `MAX_PARAGRAPH_COUNT` become slashes. */
const normalizeNote = note => {
  const paragraphs = note
    .normalize('NFC')
    .split(/[\r\n\u2028\u2029]/)
    .map(paragraph => paragraph.replace(BLANK_PATTERN, ' ').trim())
    .filter(Boolean);
  return [
    ...paragraphs.slice(0, MAX_PARAGRAPH_COUNT - 1),
    paragraphs.slice(MAX_PARAGRAPH_COUNT - 1).join(' / '),
  ]
    .join('\n')
    .trim();
};

export const wrapCellText = (writer, text, maxWidth) =>
  wrapText(
    text,
    line => writer.regularFont.measureText(line, BODY_SIZE) <= maxWidth,
  );

/**
 * Returns `layOutNote(note)`, which resolves to `{lines, height}`, or to
 * `{image, width, height}` when the font lacks a character. Each distinct note
 * is rendered and embedded once.
 */
export const createNoteLayout = (writer, { maxWidth, renderTextImage }) => {
  const imageLayoutsByText = new Map();

  const layOutImage = async text => {
    const { base64, width, height } = await renderTextImage({
      text,
      maxWidth,
      fontSize: BODY_SIZE,
      lineHeight: LINE_HEIGHT,
    });
    const scale = Math.min(1, MAX_IMAGE_HEIGHT / height);
    return {
      image: await writer.embedJpeg(base64),
      width: width * scale,
      height: height * scale,
    };
  };

  return async note => {
    const text = note && normalizeNote(note);
    if (writer.regularFont.canDrawText(text)) {
      const lines = text ? wrapCellText(writer, text, maxWidth) : [];
      return { lines, height: lines.length * LINE_HEIGHT };
    }
    if (!imageLayoutsByText.has(text)) {
      imageLayoutsByText.set(text, await layOutImage(text));
    }
    return imageLayoutsByText.get(text);
  };
};
