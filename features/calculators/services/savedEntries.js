import { getInitialEntries } from '../../../domain/calculators/evaluateCalculator';
import { UNREADABLE } from '../../../services/storage/createUserStorage';

// Entries are in displayed units, so each unit system keeps its own.
const getStorageKey = (calculator, units) => `calculator:${calculator.id}:${units}`;

export async function loadEntries({ storage }, calculator, units) {
  const savedEntries = await storage.readValue(getStorageKey(calculator, units));
  return getInitialEntries(calculator, units, savedEntries === UNREADABLE ? null : savedEntries);
}

export function saveEntries({ storage }, calculator, units, entries) {
  return storage.writeValue(getStorageKey(calculator, units), entries);
}
