import { captureRef } from 'react-native-view-shot';

const JPEG_QUALITY = 0.85;

export const viewCapture = {
  /**
   * Resolves to an image of the mounted `view` in base64. `format` is 'png' or
   * 'jpg'. `pixelSize`, `{width, height}`, defaults to the view's size on screen.
   */
  captureView: (view, { format, pixelSize }) =>
    captureRef(view, {
      format,
      quality: JPEG_QUALITY,
      result: 'base64',
      // The default iOS method can return a blank image of a large view.
      useRenderInContext: true,
      sizeUnit: 'px',
      ...pixelSize,
    }),
};
