// IndexedDB stands in for AsyncStorage, whose browser version is capped at localStorage's 5 MB.

const STORE_NAME = 'values';

const databasePromise = new Promise((resolve, reject) => {
  const request = indexedDB.open('async-storage');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  request.onsuccess = () => resolve(request.result);
  request.onerror = () => reject(request.error);
});

/** Resolves to the results of `createRequests(objectStore)` once the transaction has committed. */
async function runTransaction(mode, createRequests) {
  const transaction = (await databasePromise).transaction(STORE_NAME, mode);
  const requests = createRequests(transaction.objectStore(STORE_NAME));
  await new Promise((resolve, reject) => {
    transaction.oncomplete = resolve;
    transaction.onabort = () => reject(transaction.error);
  });
  return requests.map((request) => request.result);
}

async function getAllKeys() {
  const [keys] = await runTransaction('readonly', (store) => [store.getAllKeys()]);
  return keys;
}

async function multiGet(keys) {
  const values = await runTransaction('readonly', (store) => keys.map((key) => store.get(key)));
  return keys.map((key, index) => [key, values[index] ?? null]);
}

async function getItem(key) {
  const [[, value]] = await multiGet([key]);
  return value;
}

async function multiSet(pairs) {
  await runTransaction('readwrite', (store) => pairs.map(([key, value]) => store.put(value, key)));
}

async function multiRemove(keys) {
  await runTransaction('readwrite', (store) => keys.map((key) => store.delete(key)));
}

export const previewStorage = {
  getAllKeys,
  getItem,
  multiGet,
  setItem: (key, value) => multiSet([[key, value]]),
  multiSet,
  removeItem: (key) => multiRemove([key]),
  multiRemove,
};
