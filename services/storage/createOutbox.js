import { strToU8 } from 'fflate';
import { UserError } from '../../utils/UserError';
import { UNREADABLE } from './createUserStorage';

const ENTRY_PREFIX = 'outbox:';
const MAX_ENTRY_BYTES = 480000;
const MAX_BYTES_PER_CHARACTER = 3;
const getEntryKey = (sequence) => `${ENTRY_PREFIX}${sequence}`;

// The stored value stays on disk until the user discards it.
function createUnreadableEntry(sequence) {
  return { sequence, label: 'A saved change', createdAt: null, patches: [], failure: 'unreadable' };
}

function isOversized(text) {
  return (
    text.length * MAX_BYTES_PER_CHARACTER > MAX_ENTRY_BYTES &&
    strToU8(text).length > MAX_ENTRY_BYTES
  );
}

/**
 * The commands that the server has not confirmed, oldest first. Each is one stored value, so it is
 * saved whole or not at all: `{ sequence, label, createdAt, companyId, patches, failure }`.
 */
export async function createOutbox({ storage, storedKeys }) {
  const sequences = storedKeys
    .filter((key) => key.startsWith(ENTRY_PREFIX))
    .map((key) => Number(key.slice(ENTRY_PREFIX.length)))
    .sort((left, right) => left - right);
  const values = await storage.readValues(sequences.map(getEntryKey));
  let entries = values.map((value, index) =>
    value === UNREADABLE || value === null ? createUnreadableEntry(sequences[index]) : value,
  );
  let lastSequence = sequences[sequences.length - 1] ?? 0;

  async function appendEntry(fields) {
    lastSequence += 1;
    const entry = { ...fields, sequence: lastSequence, failure: null };
    const text = JSON.stringify(entry);
    if (isOversized(text))
      throw new UserError('That’s too much to save at once. Try it in smaller parts.');
    await storage.writeTexts([[getEntryKey(entry.sequence), text]]);
    entries = [...entries, entry];
    return entry;
  }

  async function setFailure(entry, failure) {
    const nextEntry = { ...entry, failure };
    await storage.writeValue(getEntryKey(entry.sequence), nextEntry);
    entries = entries.map((other) => (other.sequence === entry.sequence ? nextEntry : other));
  }

  async function removeEntries(removedEntries) {
    const removedSequences = new Set(removedEntries.map((entry) => entry.sequence));
    await storage.removeKeys([...removedSequences].map(getEntryKey));
    entries = entries.filter((entry) => !removedSequences.has(entry.sequence));
  }

  return { getEntries: () => entries, appendEntry, setFailure, removeEntries };
}
