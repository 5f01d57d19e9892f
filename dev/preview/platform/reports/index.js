import { captureView } from './captureView';
import { readFont } from './readFont';

export const createReportsStandIns = () => ({
  fontFiles: { readFont },
  viewCapture: { captureView },
});
