import { normalizeText } from '../utils/text';
import { memoizeByReference } from '../utils/memoizeByReference';

// Words that people add to a name or leave out without meaning someone else.
const IGNORED_WORDS = new Set([
  'and',
  'the',
  'mr',
  'mrs',
  'ms',
  'dr',
  'ltd',
  'limited',
  'inc',
  'llc',
]);
const MIN_PHONE_DIGIT_COUNT = 7;
// The final digits are the same with a country code or a leading zero.
const COMPARED_PHONE_DIGIT_COUNT = 8;

function toNameKey(name) {
  const words =
    normalizeText(name)
      .replace(/'/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words
    .filter((word) => !IGNORED_WORDS.has(word))
    .sort()
    .join(' ');
}

function toPhoneKey(phone) {
  const digits = phone.replace(/\D/g, '');
  return digits.length >= MIN_PHONE_DIGIT_COUNT ? digits.slice(-COMPARED_PHONE_DIGIT_COUNT) : '';
}

const getComparisonKeys = memoizeByReference(({ name = '', phone = '', email = '' }) => ({
  email: email.trim().toLowerCase(),
  phone: toPhoneKey(phone),
  name: toNameKey(name),
}));

/**
 * The first of `contacts` that is probably the same person as `candidate`, as `{ contact, field }`,
 * or null. All are `{ name, phone, email }`, and `field` names the one that matched.
 */
export function findLikelyDuplicate(contacts, candidate) {
  for (const [field, key] of Object.entries(getComparisonKeys(candidate))) {
    const contact = key && contacts.find((other) => getComparisonKeys(other)[field] === key);
    if (contact) return { contact, field };
  }
  return null;
}
