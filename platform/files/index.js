import { documentPicker } from './documentPicker';
import { files } from './files';
import { share } from './share';

export const createFilesAdapters = () => ({ documentPicker, files, share });
