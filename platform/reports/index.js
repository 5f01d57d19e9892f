import { fontFiles } from './fontFiles';
import { viewCapture } from './viewCapture';

export const createReportsAdapters = () => ({ fontFiles, viewCapture });
