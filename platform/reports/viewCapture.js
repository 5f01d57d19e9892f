import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const JPEG_QUALITY = 0.85;

// The library takes its output size in points on iOS, and in pixels on Android.
const toOutputSize = ({ width, height }) => {
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return { width: width / scale, height: height / scale };
};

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
      ...(pixelSize && toOutputSize(pixelSize)),
    }),
};
