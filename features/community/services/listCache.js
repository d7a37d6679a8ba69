import { UNREADABLE } from '../../../services/storage/createUserStorage';

// Each item is its own value, so that no list can exceed the size limit of one value.

const getIndexKey = (listName) => `community:${listName}`;
const getItemKey = (listName, id) => `community:${listName}:${id}`;

async function readItemKeys(storage, listName) {
  const keys = await storage.readValue(getIndexKey(listName));
  return Array.isArray(keys) ? keys : [];
}

/** Resolves to the saved items of `listName`, in order, without any that cannot be read. */
export async function readCachedList(storage, listName) {
  const items = await storage.readValues(await readItemKeys(storage, listName));
  return items.filter((item) => item !== null && item !== UNREADABLE);
}

export async function writeCachedList(storage, listName, items) {
  const previousKeys = await readItemKeys(storage, listName);
  const keys = items.map((item) => getItemKey(listName, item.id));
  await storage.writeTexts(items.map((item, index) => [keys[index], JSON.stringify(item)]));
  await storage.writeValue(getIndexKey(listName), keys);
  await storage.removeKeys(previousKeys.filter((key) => !keys.includes(key)));
}
