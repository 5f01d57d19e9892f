const STORE_NAME = 'files';
const FILE_KEY = 'database';

const openConnection = () =>
  new Promise((resolve, reject) => {
    const request = indexedDB.open('twoply');
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/** Opens the IndexedDB record that holds the bytes of the SQLite file. */
export const openDatabaseFile = async () => {
  const connection = await openConnection();

  const runRequest = (mode, createRequest) =>
    new Promise((resolve, reject) => {
      const transaction = connection.transaction(STORE_NAME, mode);
      const request = createRequest(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      // An explicit commit completes even if the page unloads next.
      transaction.commit();
    });

  return {
    readBytes: () => runRequest('readonly', store => store.get(FILE_KEY)),
    writeBytes: bytes =>
      runRequest('readwrite', store => store.put(bytes, FILE_KEY)),
    deleteFile: () => runRequest('readwrite', store => store.delete(FILE_KEY)),
  };
};
