import { PDFHexString } from 'pdf-lib';

// The font has some combining accents, but pdf-lib cannot position them.
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/;

/**
 * Embeds the bundled font `fontName`. Text is measured and encoded one cached
 * character at a time, because shaping every cell is too slow on a phone.
 */
export const loadPdfFont = async ({ fontFiles }, document, fontName) => {
  const font = await document.embedFont(await fontFiles.readFont(fontName), {
    subset: true,
  });
  const codePoints = new Set(font.getCharacterSet());
  const glyphsByCharacter = new Map();

  const getGlyph = character => {
    if (!glyphsByCharacter.has(character)) {
      glyphsByCharacter.set(character, {
        code: font.encodeText(character).asString(),
        unitWidth: font.widthOfTextAtSize(character, 1),
      });
    }
    return glyphsByCharacter.get(character);
  };

  return {
    name: fontName,
    ref: font.ref,
    canDrawText: text =>
      !COMBINING_MARK_PATTERN.test(text) &&
      [...text].every(
        character =>
          character === '\n' || codePoints.has(character.codePointAt(0)),
      ),
    measureText: (text, size) =>
      size *
      [...text].reduce(
        (width, character) => width + getGlyph(character).unitWidth,
        0,
      ),
    encodeText: text =>
      PDFHexString.of(
        [...text].map(character => getGlyph(character).code).join(''),
      ),
  };
};
