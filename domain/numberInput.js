// Groups of three, or the Indian pattern of twos before the final three.
const GROUPING_PATTERN = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d{2})+_\d{3}$/;
const groupingCharacters = new Map();

function getGroupingCharacter(locale) {
  if (!groupingCharacters.has(locale)) {
    groupingCharacters.set(
      locale,
      new Intl.NumberFormat(locale).format(1000000).match(/[.,]/)?.[0],
    );
  }
  return groupingCharacters.get(locale);
}

// Arabic-Indic, Persian, Devanagari and Bengali keypads type their own digits.
function toAsciiDigits(text) {
  return text
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/[०-९০-৯]/g, (digit) => (digit.charCodeAt(0) % 16) - 6)
    .replace(/٫/g, '.')
    .replace(/٬/g, ' ');
}

/** Returns the digits of `text` without separators, or null when the grouping is malformed. */
function removeGrouping(text) {
  if (/^\d*$/.test(text)) return text;
  const hasOneSeparatorKind = new Set(text.match(/\D/g)).size === 1;
  const fitsPattern = GROUPING_PATTERN.test(text.replace(/[., '’]/g, '_'));
  return hasOneSeparatorKind && fitsPattern ? text.replace(/\D/g, '') : null;
}

function parseUnsignedNumber(text, locale) {
  const separators = text.match(/[.,]/g) ?? [];
  const isGroupedInteger =
    separators.every((separator) => separator === getGroupingCharacter(locale)) &&
    removeGrouping(text) !== null;
  if (isGroupedInteger) return Number(removeGrouping(text));

  const [, integerText, separator, fractionDigits] = text.match(/^(.*)([.,])(\d*)$/) ?? [];
  if (!separator || integerText.includes(separator)) return null;
  const integerDigits = removeGrouping(integerText);
  return integerDigits === null ? null : Number(`${integerDigits}.${fractionDigits}`);
}

/** Parses a typed number with either decimal separator. Returns null when `text` is invalid. */
export function parseNumberInput(text, locale) {
  const normalizedText = toAsciiDigits(text.normalize('NFKC')).trim();
  const match = normalizedText.match(/^([-−+]?)([\d., '’]{1,40})$/);
  // NFKC would turn superscripts into digits.
  if (!match || !/\d/.test(match[2]) || /[²³¹]/.test(text)) return null;
  const magnitude = parseUnsignedNumber(match[2], locale);
  if (magnitude === null) return null;
  return /[-−]/.test(match[1]) && magnitude !== 0 ? -magnitude : magnitude;
}
