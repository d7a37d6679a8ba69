import { createRecord } from './records/changes';
import { selectRecords, selectSyncState, selectTable } from './records/selectors';

// Q-0007, its revision Q-0007-2, and either followed by a device code: Q-0008KTBR, Q-0007-2KTBR.
const NUMBER_PATTERN = /^(Q-\d+[A-Z]*)(?:-(\d+)[A-Z]*)?$/;
// No vowels, so that a code never spells a word or resembles a digit.
const CODE_LETTERS = 'BCDFGHJKLMNPQRSTVWXZ';
// 160,000 codes.
const CODE_LENGTH = 4;

/** `root` is the number of the first version, whose `revision` is 1. */
export function parseQuoteNumber(number) {
  const [, root = number, revision = 1] = number.match(NUMBER_PATTERN) ?? [];
  return { root, revision: Number(revision) };
}

const listClaimedNumbers = (state) => Object.keys(selectTable(state, 'quoteNumbers'));

/** The highest whole number that follows `prefix` in any claimed number, or `minimum`. */
function selectHighestSuffix(state, prefix, minimum) {
  return listClaimedNumbers(state)
    .filter((number) => number.startsWith(prefix))
    .map((number) => parseInt(number.slice(prefix.length), 10) || 0)
    .reduce((highest, value) => Math.max(highest, value), minimum);
}

export function selectNextQuoteNumber(state) {
  return `Q-${String(selectHighestSuffix(state, 'Q-', 0) + 1).padStart(4, '0')}`;
}

export function selectNextRevisionNumber(state, number) {
  const { root, revision } = parseQuoteNumber(number);
  return `${root}-${selectHighestSuffix(state, `${root}-`, revision) + 1}`;
}

/** Whether any quote but `quoteId` has claimed a number. Claims cover unloaded projects too. */
export function selectHasOtherQuotes(state, quoteId) {
  return selectRecords(state, 'quoteNumbers').some((claim) => claim.quoteId !== quoteId);
}

/** 'confirmed' once the server holds the claim for `quote`, 'lost' if it is another's, else 'pending'. */
export function selectClaimState(state, quote) {
  const claim = selectTable(state, 'quoteNumbers')[quote.number];
  if (claim && claim.quoteId !== quote.id) return 'lost';
  return claim && !selectSyncState(state, 'quoteNumbers', quote.number) ? 'confirmed' : 'pending';
}

/** The next free number for a draft that lost its claim. A revision keeps its root. */
export function selectReplacementNumber(state, { number }) {
  return parseQuoteNumber(number).revision > 1
    ? selectNextRevisionNumber(state, number)
    : selectNextQuoteNumber(state);
}

/** The number that `quote` gets if it is sent now. `deviceCode` makes an unconfirmed one unique. */
export function selectIssuedNumber(state, quote, deviceCode) {
  const claimState = selectClaimState(state, quote);
  if (claimState === 'lost') return selectReplacementNumber(state, quote) + deviceCode;
  const hasDeviceCode = /[A-Z]$/.test(quote.number);
  return claimState === 'confirmed' || hasDeviceCode ? quote.number : quote.number + deviceCode;
}

export function createClaimChange({ id, projectId, number }) {
  return createRecord('quoteNumbers', { id: number, projectId, quoteId: id });
}

const pickCodeLetter = () => CODE_LETTERS[Math.floor(Math.random() * CODE_LETTERS.length)];

/** A random code that none of the company's known numbers contains. */
export function createDeviceCode(state) {
  const code = Array.from({ length: CODE_LENGTH }, pickCodeLetter).join('');
  const isUsed = listClaimedNumbers(state).some((number) => number.includes(code));
  return isUsed ? createDeviceCode(state) : code;
}
