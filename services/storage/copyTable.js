/**
 * Copies objects keyed by id into one. Without a prototype the engine stores it as a hash table;
 * a plain object would get a new hidden class for each id, which costs milliseconds an edit.
 */
export function copyTable(...tables) {
  return Object.assign(Object.create(null), ...tables);
}
