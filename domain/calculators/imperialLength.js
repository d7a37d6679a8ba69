import { parseNumberInput } from '../numberInput';
import { INCHES_PER_FOOT } from './units';

const FRACTION_DENOMINATOR = 16;

// iOS replaces straight quotes with curly ones, and some keyboards offer primes and ½.
function normalizeMarks(text) {
  return text
    .toLowerCase()
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(/⁄/g, '/')
    .replace(/[‘’‚′`´]|(feet|foot|ft)\.?/g, "'")
    .replace(/''|[“”„″]|(inches|inch|in)\.?/g, '"')
    .trim();
}

/** Parses `7`, `7.75`, `3/4`, `7 3/4` or `7-3/4`. */
function parseMixedNumber(text, locale) {
  const match = text.trim().match(/^(?:(\d+)[\s-]+)?(\d+)\s*\/\s*(\d+)$/);
  if (!match) return /^\s*[-−]/.test(text) ? null : parseNumberInput(text, locale);
  const [whole, numerator, denominator] = match.slice(1).map((digits) => Number(digits ?? 0));
  return denominator === 0 ? null : whole + numerator / denominator;
}

function parseUnsignedLength(text, locale, inchCount) {
  if (!/['"]/.test(text)) return parseMixedNumber(text, locale);
  const match = text.match(/^(?:([^'"]+)'[\s-]*)?(?:([^'"]+)"?)?$/);
  if (!match) return null;
  const [feet, inches] = match.slice(1).map((part) => (part ? parseMixedNumber(part, locale) : 0));
  return feet === null || inches === null ? null : (feet * INCHES_PER_FOOT + inches) / inchCount;
}

/**
 * Parses a length such as `8' 6"` or `7 3/4` into a unit of `inchCount` inches. A number without
 * a mark is already in that unit. Returns null when `text` is invalid.
 */
export function parseImperialLength(text, locale, inchCount) {
  const [, minusSign, unsignedText] = normalizeMarks(text).match(/^([-−]?)([^]*)$/);
  const length = parseUnsignedLength(unsignedText, locale, inchCount);
  return minusSign && length ? -length : length;
}

function formatInches(sixteenthCount) {
  const whole = Math.floor(sixteenthCount / FRACTION_DENOMINATOR);
  const numerator = sixteenthCount % FRACTION_DENOMINATOR;
  if (numerator === 0) return `${whole}″`;
  const divisor = [8, 4, 2, 1].find((candidate) => numerator % candidate === 0);
  const fraction = `${numerator / divisor}/${FRACTION_DENOMINATOR / divisor}`;
  return whole === 0 ? `${fraction}″` : `${whole} ${fraction}″`;
}

/** Formats `inches` as a tape measure reads, to the nearest sixteenth: `7 7/8″` or `13′ 5″`. */
export function formatImperialLength(inches, { showsFeet }) {
  const sixteenthCount = Math.round(inches * FRACTION_DENOMINATOR);
  const sixteenthsPerFoot = INCHES_PER_FOOT * FRACTION_DENOMINATOR;
  const feet = showsFeet ? Math.floor(sixteenthCount / sixteenthsPerFoot) : 0;
  const inchText = formatInches(sixteenthCount - feet * sixteenthsPerFoot);
  return feet === 0 ? inchText : `${feet}′ ${inchText}`;
}
