import { createMeasureFormatter } from './createMeasureFormatter';
import { MEASURES } from './units';

// An "entry" is what a field holds: a number in the displayed unit, null when empty, the raw text
// when it is not a number, or the id of an option. A "value" is a valid entry in base units.

const MIN_POSITIVE_ENTRY = 1e-6;
const MAX_ENTRY = 1e6;

export const getInputUnit = (input, units) => MEASURES[input.measure][units];

function getInitialEntry(input, units, savedEntry) {
  const isUsable = input.options
    ? input.options.some((option) => option.id === savedEntry)
    : typeof savedEntry === 'number';
  if (isUsable) return savedEntry;
  return input.defaultEntry?.[units] ?? input.defaultEntry ?? null;
}

/** Each input's usable entry in `savedEntries`, or else its default. */
export function getInitialEntries(calculator, units, savedEntries) {
  return Object.fromEntries(
    calculator.inputs.map((input) => [
      input.name,
      getInitialEntry(input, units, savedEntries?.[input.name]),
    ]),
  );
}

function getEntryError(input, entry, units) {
  if (input.options || entry === null) return undefined;
  if (typeof entry !== 'number') {
    return getInputUnit(input, units).inchCount
      ? 'Enter a length like 7 3/4 or 8′ 6″.'
      : 'Enter a number.';
  }
  if (input.allowsZero && entry <= 0) return entry < 0 ? 'Enter 0 or more.' : undefined;
  if (entry <= 0) return 'Enter more than 0.';
  if (entry < MIN_POSITIVE_ENTRY) return 'That’s too small to work with.';
  if (entry > MAX_ENTRY) return 'Enter 1 million or less.';
  return input.isInteger && !Number.isInteger(entry) ? 'Enter a whole number.' : undefined;
}

function toValue(input, entry, units) {
  if (input.options) return input.options.find((option) => option.id === entry).value;
  if (entry === null) return input.allowsZero ? 0 : undefined;
  return getInputUnit(input, units).toBase(entry);
}

const collectByName = (inputs, getValue) =>
  Object.fromEntries(
    inputs.map((input) => [input.name, getValue(input)]).filter(([, value]) => value !== undefined),
  );

/**
 * Runs `calculator` on `entries`. Returns the `inputs` to show and their `errors` by name, plus
 * either a `prompt` or the `outputs` in base units with the `result` to display.
 */
export function evaluateCalculator(calculator, entries, { units, formatNumber }) {
  const inputs = calculator.inputs.filter((input) => input.isShown?.(entries, units) ?? true);
  const reportErrors = (errors) => ({ inputs, errors, prompt: 'Check the values marked in red.' });

  const entryErrors = collectByName(inputs, (input) =>
    getEntryError(input, entries[input.name], units),
  );
  if (Object.keys(entryErrors).length > 0) return reportErrors(entryErrors);

  const values = collectByName(inputs, (input) => toValue(input, entries[input.name], units));
  const missingInput = inputs.find((input) => !input.isOptional && !(input.name in values));
  const prompt = missingInput
    ? `Enter the ${missingInput.label.toLowerCase()}.`
    : calculator.getPrompt?.(values);
  if (prompt) return { inputs, errors: {}, prompt };

  const valueErrors = calculator.validate?.(values);
  if (valueErrors) return reportErrors(valueErrors);

  const outputs = calculator.calculate(values);
  const formatter = createMeasureFormatter({ units, formatNumber });
  return {
    inputs,
    errors: {},
    outputs,
    result: calculator.describe({ ...values, ...outputs }, formatter),
  };
}
