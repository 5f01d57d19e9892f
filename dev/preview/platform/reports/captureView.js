import { fonts } from '../../../../theme';
import { readFont } from './readFont';

const MIME_TYPES = { png: 'image/png', jpg: 'image/jpeg' };
const DEFAULT_SCALE = 2;
const JPEG_QUALITY = 0.85;

let fontCssPromise;

const loadFontCss = async () => {
  const rules = Object.values(fonts).map(
    async fontName =>
      `@font-face { font-family: ${fontName}; src: url(data:font/ttf;base64,${await readFont(
        fontName,
      )}); }`,
  );
  return (await Promise.all(rules)).join('');
};

const listHtmlElements = root =>
  [root, ...root.querySelectorAll('*')].filter(
    element => element instanceof HTMLElement,
  );

const cloneWithStyles = view => {
  const clone = view.cloneNode(true);
  const clonedElements = listHtmlElements(clone);
  listHtmlElements(view).forEach((element, index) => {
    const style = getComputedStyle(element);
    for (const name of style) {
      clonedElements[index].style.setProperty(
        name,
        style.getPropertyValue(name),
      );
    }
  });
  return clone;
};

/** Draws a copy of the element `view` on a canvas, through an SVG image, which cannot load files. */
export const captureView = async (view, { format, pixelSize }) => {
  const { offsetWidth: width, offsetHeight: height } = view;
  const markup = new XMLSerializer().serializeToString(cloneWithStyles(view));
  fontCssPromise ??= loadFontCss();
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width}" height="${height}">
      <style>${await fontCssPromise}</style>
      <foreignObject width="100%" height="100%">${markup}</foreignObject>
    </svg>`,
  )}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = pixelSize?.width ?? width * DEFAULT_SCALE;
  canvas.height = pixelSize?.height ?? height * DEFAULT_SCALE;
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL(MIME_TYPES[format], JPEG_QUALITY).split(',')[1];
};
