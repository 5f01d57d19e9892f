const REVOKE_DELAY_MS = 60000;

const downloadFile = (fileName, blob) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
};

const chooseFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

/** A share is a download, and the document picker is the browser's file chooser. */
export const createFilesStandIns = ({ documentPicker, files, share }) => ({
  share: {
    ...share,
    shareFile: async ({ path, mimeType }) => {
      const outcome = await share.shareFile({ path, mimeType });
      if (outcome !== 'dismissed') {
        const blob = new Blob([files.getBytes(path)], { type: mimeType });
        downloadFile(path.split('/').pop(), blob);
      }
      return outcome;
    },
    shareText: async text => {
      const outcome = await share.shareText(text);
      if (outcome !== 'dismissed') {
        downloadFile('shared.txt', new Blob([text], { type: 'text/plain' }));
      }
      return outcome;
    },
  },
  documentPicker: {
    pickFile: async ({ maxBytes }) => {
      const file = await chooseFile();
      if (file?.size > maxBytes) {
        return { path: null, sizeBytes: file.size };
      }
      documentPicker.selectFile(
        file && new Uint8Array(await file.arrayBuffer()),
      );
      return documentPicker.pickFile({ maxBytes });
    },
  },
});
