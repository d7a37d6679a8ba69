import { setDoc, updateDoc } from 'firebase/firestore';
import { addQuote } from '../../dev/seed/seedQuotes';
import { createRecordId } from '../../domain/records/changes';
import { LABOUR } from '../support/quoteFixtures';
import { buildUpdate, createRulesFirm, isAllowed } from './support/createRulesFirm';

const DRAFT_FIELDS = { status: 'draft', sentAt: null, sentSnapshot: null };
const SENT_FIELDS = { status: 'sent', sentAt: 1, sentSnapshot: { total: 1 } };

let rules;

beforeAll(async () => {
  rules = await createRulesFirm();
});

afterAll(() => rules.cleanup());

async function saveQuote(status) {
  const number = `Q-${createRecordId().slice(0, 8)}`;
  const quote = addQuote(rules.firm, rules.project, { number, status, lines: [LABOUR] });
  await rules.firm.save();
  return quote;
}

function canUpdateQuote({ id }, fields) {
  return isAllowed(
    updateDoc(rules.getReference('owner', 'quotes', id), buildUpdate('quotes', fields)),
  );
}

describe.each(['sent', 'accepted', 'declined'])('a quote that is %s', (status) => {
  test.each([
    ['snapshot', { sentSnapshot: { total: 1 } }],
    ['number', { number: 'Q-9999' }],
    ['sending time', { sentAt: 1 }],
  ])('keeps its %s', async (name, fields) => {
    expect(await canUpdateQuote(await saveQuote(status), fields)).toBe(false);
  });
});

test.each([
  ['a draft can be sent', 'draft', SENT_FIELDS],
  ['a draft can be renumbered', 'draft', { number: 'Q-9999' }],
  ['a sent quote can be accepted', 'sent', { status: 'accepted' }],
  ['a declined quote can be corrected', 'declined', { status: 'sent' }],
  ['a sent quote can return to draft', 'sent', DRAFT_FIELDS],
  ['a late edit of the draft’s notes is not refused', 'sent', { notes: 'Late' }],
])('%s', async (name, status, fields) => {
  expect(await canUpdateQuote(await saveQuote(status), fields)).toBe(true);
});

test.each([
  ['a quote cannot be sent without a snapshot', 'draft', { status: 'sent', sentAt: 1 }],
  ['a draft cannot keep a snapshot', 'sent', { status: 'draft' }],
  ['returning to draft cannot change the number', 'sent', { ...DRAFT_FIELDS, number: 'Q-9999' }],
])('%s', async (name, status, fields) => {
  expect(await canUpdateQuote(await saveQuote(status), fields)).toBe(false);
});

test('a claimed number cannot pass to another quote', async () => {
  const { number, projectId } = await saveQuote('draft');
  const claim = rules.buildDocument('owner', 'quoteNumbers', { projectId, quoteId: 'other' });
  const reference = rules.getReference('owner', 'quoteNumbers', number);
  expect(await isAllowed(setDoc(reference, claim))).toBe(false);
});
