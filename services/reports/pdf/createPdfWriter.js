import fontkit from '@pdf-lib/fontkit';
import {
  beginText,
  concatTransformationMatrix,
  drawObject,
  endText,
  fill,
  moveText,
  PDFDocument,
  PDFName,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setFillingRgbColor,
  setFontAndSize,
  showText,
} from 'pdf-lib';
import { fonts } from '../../../theme';
import { loadPdfFont } from './loadPdfFont';
import { BODY_SIZE, PAGE, PDF_COLORS } from './pdfStyle';

const roundNumber = value => Math.round(value * 1000) / 1000;

const setFillColor = hex =>
  setFillingRgbColor(
    ...[1, 3, 5].map(start =>
      roundNumber(parseInt(hex.slice(start, start + 2), 16) / 255),
    ),
  );

const toBottomUp = y => roundNumber(PAGE.height - y);

/**
 * Draws on one page at a time, with `y` measured from the top; a text's `y` is
 * its baseline. A page is compressed as soon as it is left, because pdf-lib's
 * own drawing methods keep every operator in memory until the file is saved.
 */
export const createPdfWriter = async (platform, title) => {
  const document = await PDFDocument.create();
  document.registerFontkit(fontkit);
  document.setTitle(title);
  document.setCreator('Twoply');
  document.setLanguage('en-GB');
  const regularFont = await loadPdfFont(platform, document, fonts.regular);
  const boldFont = await loadPdfFont(platform, document, fonts.bold);
  let page = null;
  let operators = [];

  const flushPage = () => {
    if (operators.length > 0) {
      const { context } = document;
      page.node.addContentStream(
        context.register(context.flateStream(`${operators.join('\n')}\n`)),
      );
      operators = [];
    }
  };

  return {
    regularFont,
    embedJpeg: base64 => document.embedJpg(base64),
    getPageCount: () => document.getPageCount(),

    addPage: () => {
      flushPage();
      page = document.addPage([PAGE.width, PAGE.height]);
      [regularFont, boldFont].forEach(font =>
        page.node.setFontDictionary(PDFName.of(font.name), font.ref),
      );
    },

    selectPage: index => {
      flushPage();
      page = document.getPage(index);
    },

    /** `anchor` is the fraction of the text's width that lies left of `x`. */
    drawText: (
      text,
      {
        x,
        y,
        size = BODY_SIZE,
        color = PDF_COLORS.text,
        isBold = false,
        anchor = 0,
      },
    ) => {
      const font = isBold ? boldFont : regularFont;
      const left = anchor ? x - anchor * font.measureText(text, size) : x;
      operators.push(
        setFillColor(color),
        beginText(),
        setFontAndSize(font.name, size),
        moveText(roundNumber(left), toBottomUp(y)),
        showText(font.encodeText(text)),
        endText(),
      );
    },

    drawRectangle: ({ x, y, width, height, color }) => {
      operators.push(
        setFillColor(color),
        rectangle(x, toBottomUp(y + height), width, height),
        fill(),
      );
    },

    drawImage: (image, { x, y, width, height }) => {
      const name = `Image${image.ref.objectNumber}`;
      page.node.setXObject(PDFName.of(name), image.ref);
      operators.push(
        pushGraphicsState(),
        concatTransformationMatrix(
          width,
          0,
          0,
          height,
          x,
          toBottomUp(y + height),
        ),
        drawObject(name),
        popGraphicsState(),
      );
    },

    saveDocument: () => {
      flushPage();
      return document.save();
    },
  };
};
