import { strToU8 } from 'fflate';
import { getRecordKey } from '../../domain/collections';
import { UserError } from '../../utils/UserError';
import { listKeySuffixes } from './createUserStorage';

const ENTRY_PREFIX = 'outbox:';
const MAX_ENTRY_BYTES = 480000;
const MAX_BYTES_PER_CHARACTER = 3;
const getEntryKey = (sequence) => `${ENTRY_PREFIX}${sequence}`;

// The stored value stays on disk until the user discards it, and each launch reads it again.
function createUnreadableEntry(sequence) {
  return { sequence, label: 'A saved change', createdAt: null, patches: [], failure: 'unreadable' };
}

function isOversized(text) {
  return (
    text.length * MAX_BYTES_PER_CHARACTER > MAX_ENTRY_BYTES &&
    strToU8(text).length > MAX_ENTRY_BYTES
  );
}

async function readEntries(storage, storedKeys) {
  const sequences = listKeySuffixes(storedKeys, ENTRY_PREFIX)
    .map(Number)
    .sort((left, right) => left - right);
  const values = await storage.readValues(sequences.map(getEntryKey));
  return values.map((value, index) =>
    Array.isArray(value?.patches) ? value : createUnreadableEntry(sequences[index]),
  );
}

/**
 * The commands that the server has not confirmed, oldest first. Each is one stored value, so it is
 * saved whole or not at all: `{ sequence, label, createdAt, companyId, patches, failure }`.
 * `failure` is null, 'refused', 'planLimit' or 'unreadable'.
 */
export async function createOutbox({ storage, storedKeys }) {
  let entries;
  // Both are by record key, so showing one edit never scans the whole outbox.
  let patchesByKey;
  let syncStates;

  function indexEntry(entry) {
    for (const patch of entry.patches) {
      const key = getRecordKey(patch.collection, patch.id);
      if (!patchesByKey.has(key)) patchesByKey.set(key, []);
      patchesByKey.get(key).push({ patch, companyId: entry.companyId });
      if (syncStates.get(key) !== 'failed')
        syncStates.set(key, entry.failure ? 'failed' : 'pending');
    }
  }

  function replaceEntries(nextEntries) {
    entries = nextEntries;
    patchesByKey = new Map();
    syncStates = new Map();
    entries.forEach(indexEntry);
  }

  replaceEntries(await readEntries(storage, storedKeys));
  let lastSequence = entries[entries.length - 1]?.sequence ?? 0;

  async function appendEntry(fields) {
    lastSequence += 1;
    const entry = { ...fields, sequence: lastSequence, failure: null };
    const text = JSON.stringify(entry);
    if (isOversized(text))
      throw new UserError('That’s too much to save at once. Try it in smaller parts.');
    await storage.writeTexts([[getEntryKey(entry.sequence), text]]);
    entries = entries.concat(entry);
    syncStates = new Map(syncStates);
    indexEntry(entry);
  }

  async function setFailure({ sequence }, failure) {
    const entry = entries.find((other) => other.sequence === sequence);
    if (!entry || entry.failure === 'unreadable') return;
    const nextEntry = { ...entry, failure };
    await storage.writeValue(getEntryKey(sequence), nextEntry);
    replaceEntries(entries.map((other) => (other.sequence === sequence ? nextEntry : other)));
  }

  async function removeEntries(removedEntries) {
    const removedSequences = new Set(removedEntries.map((entry) => entry.sequence));
    await storage.removeKeys([...removedSequences].map(getEntryKey));
    replaceEntries(entries.filter((entry) => !removedSequences.has(entry.sequence)));
  }

  return {
    getEntries: () => entries,
    /** A Map from the key of each record in the outbox to 'pending' or 'failed'. */
    getSyncStates: () => syncStates,
    /** The `{ patch, companyId }` pairs of one record, oldest first. */
    listRecordPatches: (recordKey) => patchesByKey.get(recordKey) ?? [],
    appendEntry,
    setFailure,
    removeEntries,
  };
}
