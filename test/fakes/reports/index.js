import { createFakeViewCapture } from './createFakeViewCapture';

/** `fontFiles` needs Node or a browser: see `nodeFontFiles` and the preview's stand-in. */
export const createReportsFakes = () => ({
  viewCapture: createFakeViewCapture(),
});
