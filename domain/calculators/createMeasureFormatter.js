import { formatImperialLength } from './imperialLength';
import { roundResult } from './rounding';
import { INCH, MEASURES } from './units';

const MAX_FRACTION_DIGITS = 20;
const INPUT_FRACTION_DIGITS = 4;
const UNSPACED_SYMBOLS = ['', '°', '%'];

/** Presents base-unit values in `units` ('metric' or 'imperial'). `measure` is a key of MEASURES. */
export function createMeasureFormatter({ units, formatNumber }) {
  const getUnit = (measure) => MEASURES[measure][units];

  function attachUnit(measure, numberText) {
    const { prefix, symbol } = getUnit(measure);
    const separator = UNSPACED_SYMBOLS.includes(symbol) ? '' : ' ';
    return `${prefix ? `${prefix} ` : ''}${numberText}${separator}${symbol}`;
  }

  function toQuantity(measure, value) {
    const { symbol, fromBase } = getUnit(measure);
    return { qty: roundResult(fromBase(value)), unit: symbol };
  }

  function formatResult(measure, value) {
    return attachUnit(measure, formatNumber(toQuantity(measure, value).qty, MAX_FRACTION_DIGITS));
  }

  /** An input as it was entered, for the working. */
  function formatInput(measure, value) {
    const number = getUnit(measure).fromBase(value);
    return attachUnit(measure, formatNumber(number, INPUT_FRACTION_DIGITS));
  }

  /** A length to mark out: to a tenth of a millimetre, or in feet, inches and a fraction. */
  function formatDimension(measure, value) {
    const { inchCount, fromBase } = getUnit(measure);
    if (!inchCount) return attachUnit(measure, formatNumber(fromBase(value), 1));
    return formatImperialLength(value / INCH, { showsFeet: inchCount > 1 });
  }

  return { toQuantity, formatResult, formatInput, formatDimension };
}
