import { createFakeDocumentPicker } from './createFakeDocumentPicker';
import { createFakeFiles } from './createFakeFiles';
import { createFakeShare } from './createFakeShare';

export const createFilesFakes = () => {
  const files = createFakeFiles();
  return {
    files,
    share: createFakeShare(files),
    documentPicker: createFakeDocumentPicker(files),
  };
};
