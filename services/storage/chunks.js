import { copyTable } from './copyTable';

// A partition is stored as chunks. A chunk is `{ [collection]: { [id]: record } }`.

// Small enough that an edit rewrites little, and far below Android's 2 MB row limit.
const MAX_CHUNK_LENGTH = 28000;
// Leaves room to grow, so that each longer edit does not split off another tiny chunk.
const PACKED_CHUNK_LENGTH = 24000;

/** Merges `chunks` into one table per collection. A later chunk wins a duplicate id. */
export function mergeChunks(chunks) {
  const tables = {};
  for (const chunk of chunks) {
    for (const collection in chunk) (tables[collection] ??= []).push(chunk[collection]);
  }
  for (const collection in tables) {
    const parts = tables[collection];
    // Tables are immutable, so one that fits in a chunk is shared and not copied.
    tables[collection] = parts.length === 1 ? parts[0] : copyTable(...parts);
  }
  return tables;
}

/** Splits `chunks[index]`. A record that a later chunk also holds is stale, and is left out. */
function splitChunk(chunks, index) {
  const laterChunks = chunks.slice(index + 1);
  const packed = [{}];
  let length = 0;
  for (const [collection, table] of Object.entries(chunks[index])) {
    for (const [id, record] of Object.entries(table)) {
      if (laterChunks.some((chunk) => chunk[collection]?.[id])) continue;
      const recordLength = JSON.stringify(record).length + id.length + 4;
      if (length > 0 && length + recordLength > PACKED_CHUNK_LENGTH) {
        packed.push({});
        length = 0;
      }
      (packed[packed.length - 1][collection] ??= copyTable())[id] = record;
      length += recordLength;
    }
  }
  return packed;
}

/**
 * Applies `updates` (`{ collection, id, record }`; no `record` removes) without mutating `chunks`.
 * Returns the new chunks and the `{ index, text }` values to write. `appended` must be written
 * before `rewritten`, because a record that overflows its chunk moves to an appended one.
 */
export function updateChunks(chunks, updates) {
  const nextChunks = chunks.length > 0 ? [...chunks] : [{}];
  const dirtyIndexes = new Set();

  function getWritableTable(index, collection) {
    if (!dirtyIndexes.has(index)) nextChunks[index] = { ...nextChunks[index] };
    dirtyIndexes.add(index);
    const chunk = nextChunks[index];
    if (chunk[collection] === chunks[index]?.[collection])
      chunk[collection] = copyTable(chunk[collection]);
    return chunk[collection];
  }

  for (const { collection, id, record } of updates) {
    // An interrupted move leaves a record in two chunks. Only the last copy is kept.
    const indexes = [];
    nextChunks.forEach((chunk, index) => chunk[collection]?.[id] && indexes.push(index));
    if (record) getWritableTable(indexes.pop() ?? nextChunks.length - 1, collection)[id] = record;
    for (const index of indexes) delete getWritableTable(index, collection)[id];
  }

  const appended = [];
  const rewritten = [];
  for (const index of dirtyIndexes) {
    const text = JSON.stringify(nextChunks[index]);
    if (text.length <= MAX_CHUNK_LENGTH) {
      rewritten.push({ index, text });
      continue;
    }
    const [remainder, ...overflowChunks] = splitChunk(nextChunks, index);
    nextChunks[index] = remainder;
    rewritten.push({ index, text: JSON.stringify(remainder) });
    for (const chunk of overflowChunks) {
      appended.push({ index: nextChunks.length, text: JSON.stringify(chunk) });
      nextChunks.push(chunk);
    }
  }
  return { chunks: nextChunks, appended, rewritten };
}
