// Letters that Unicode normalization does not decompose.
const BASE_LETTERS = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** Lower-cases `text`, strips accents and collapses whitespace, for comparison only. */
export function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøłđæœıς’]/g, (letter) => BASE_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a predicate over normalized text that requires every word of `query`. */
export function createSearchMatcher(query) {
  const words = normalizeText(query).split(' ');
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts of a caption with a middle dot. */
export function joinCaption(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name) {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map((word) => [...word][0].toUpperCase())
    .join('');
}

/** Replaces the characters that file systems reject, and limits the length. */
export function toFileName(text) {
  const safeText = text.replace(/[\\/:*?"<>|#%\p{Cc}]/gu, ' ').replace(/\s+/g, ' ');
  return [...safeText]
    .slice(0, 60)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
}
