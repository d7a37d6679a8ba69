import { normalizeText } from '../utils/text';

const splitWords = (text) => normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** Whether `address` has every word of `text`, or its beginning. A house number must match whole. */
export function isAddressMatch(address, text) {
  const addressWords = splitWords(address);
  const words = splitWords(text);
  const hasWord = (word) =>
    /^\d+$/.test(word)
      ? addressWords.includes(word)
      : addressWords.some((addressWord) => addressWord.startsWith(word));
  return words.length > 0 && words.every(hasWord);
}

/** The part of `address` before the town: "14 Elm Road", or "Flat 2, 14 Elm Road". */
export function getStreetLine(address) {
  const [firstPart, secondPart = ''] = address.split(/\s*[,\n]\s*/);
  return /^\d/.test(secondPart) ? `${firstPart}, ${secondPart}` : firstPart;
}
