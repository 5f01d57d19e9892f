import { shareTemporaryFile } from '../files/temporaryFiles';

/** `base64` is the PNG of the card of `period`. */
export const shareCardImage = (platform, { period, base64 }) =>
  shareTemporaryFile(platform, {
    fileName: `twoply-${period}.png`,
    mimeType: 'image/png',
    content: base64,
    encoding: 'base64',
  });

/** `options` are those of `createDoctorPdf`. Shares nothing once `options.signal` has aborted. */
export const shareDoctorPdf = async (platform, options) => {
  // pdf-lib and fontkit are large, so they are evaluated on first use.
  const { createDoctorPdf } = await import('./pdf/createDoctorPdf');
  const content = await createDoctorPdf(platform, options);
  if (content !== null) {
    await shareTemporaryFile(platform, {
      fileName: `twoply-visits-${options.period}.pdf`,
      mimeType: 'application/pdf',
      content,
    });
  }
};
