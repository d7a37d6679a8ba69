export function pickFields(object, fieldNames) {
  const picked = {};
  for (const name of fieldNames) {
    if (object[name] !== undefined) picked[name] = object[name];
  }
  return picked;
}

/** Returns a Map from each `getKey(item)` to its items, in first-seen order. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

export function chunkItems(items, chunkSize) {
  const chunks = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

/** Returns a copy in ascending order of `getKey(item)`, a number or a string. */
export function sortItems(items, getKey) {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => (left.key > right.key) - (left.key < right.key))
    .map(({ item }) => item);
}
