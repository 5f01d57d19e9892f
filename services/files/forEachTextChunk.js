const CHUNK_BYTES = 128 * 1024;
const MAX_CONTINUATION_BYTES = 3;

const isContinuationByte = byte => byte >= 0x80 && byte < 0xc0;

/** Returns the first position from `position` that starts a UTF-8 character. */
const findCharacterBoundary = async (files, { path, sizeBytes }, position) => {
  if (position >= sizeBytes) {
    return sizeBytes;
  }
  const length = Math.min(MAX_CONTINUATION_BYTES, sizeBytes - position);
  const bytes = await files.readBytes(path, position, length);
  const index = bytes.findIndex(byte => !isContinuationByte(byte));
  return position + (index === -1 ? length : index);
};

/** Awaits `handleChunk(text, byteCount)` for each part of a UTF-8 file. */
export const forEachTextChunk = async ({ files }, file, handleChunk) => {
  let start = 0;
  while (start < file.sizeBytes) {
    const end = await findCharacterBoundary(files, file, start + CHUNK_BYTES);
    const byteCount = end - start;
    const text = await files.readText(file.path, start, byteCount);
    await handleChunk(text, byteCount);
    start = end;
  }
};
