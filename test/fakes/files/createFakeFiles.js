// Keeps a byte order mark, as the device library does.
export const decodeUtf8 = bytes =>
  new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);

export const toBytes = (content, encoding = 'utf8') => {
  if (typeof content !== 'string') {
    return content;
  }
  return encoding === 'base64'
    ? Uint8Array.from(atob(content), character => character.charCodeAt(0))
    : new TextEncoder().encode(content);
};

const concatenateBytes = chunks => {
  const bytes = new Uint8Array(
    chunks.reduce((total, chunk) => total + chunk.length, 0),
  );
  let position = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, position);
    position += chunk.length;
  }
  return bytes;
};

export const createFakeFiles = () => {
  const filesByPath = new Map();
  let createdCount = 0;
  let shouldFail = () => false;

  const getBytes = path => {
    const file = filesByPath.get(path);
    if (file.chunks.length !== 1) {
      file.chunks = [concatenateBytes(file.chunks)];
    }
    return file.chunks[0];
  };

  const readBytes = (path, position, length) =>
    getBytes(path).subarray(position, position + length);

  const methods = {
    createTemporaryFile: fileName => {
      const path = `/cache/${++createdCount}/${fileName}`;
      filesByPath.set(path, { createdAt: Date.now(), chunks: [] });
      return path;
    },
    appendFile: (path, content, encoding) => {
      filesByPath.get(path).chunks.push(toBytes(content, encoding));
    },
    readBytes,
    readText: (...range) => decodeUtf8(readBytes(...range)),
    deleteTemporaryFile: path => {
      filesByPath.delete(path);
    },
    deleteTemporaryFiles: (maxCreatedAt = Infinity) =>
      filesByPath.forEach(({ createdAt }, path) => {
        if (createdAt <= maxCreatedAt) {
          filesByPath.delete(path);
        }
      }),
  };

  return {
    ...Object.fromEntries(
      Object.entries(methods).map(([methodName, method]) => [
        methodName,
        async (...args) => {
          if (shouldFail(methodName)) {
            throw new Error(`Simulated failure of ${methodName}.`);
          }
          return method(...args);
        },
      ]),
    ),
    /** Makes each call for which `predicate(methodName)` is true reject. */
    failWhen: predicate => {
      shouldFail = predicate;
    },
    getBytes,
    listPaths: () => [...filesByPath.keys()],
  };
};
