import { selectQuotes } from '../../../domain/quotes';
import { selectCompany } from '../../../domain/records/selectors';
import {
  confirmOutbox,
  createLocalQuote,
  createQuoteDriver,
} from '../../../tests/support/quoteFixtures';
import { copyQuote, reviseQuote, updateQuoteDetails } from './draftCommands';
import { updateLine } from './lineCommands';

async function createSentQuote() {
  const driver = await createLocalQuote();
  await confirmOutbox(driver.workspace);
  return { ...driver, sentQuote: await driver.send() };
}

test('a new tax rate updates the stored totals', async () => {
  const { workspace, target, getQuote } = await createLocalQuote();
  await updateQuoteDetails(workspace, target, { taxRatePct: 5 });
  expect(getQuote().total).toBe(136.5);
});

test('terms can become the company default', async () => {
  const { workspace, target, getState } = await createLocalQuote();
  await updateQuoteDetails(workspace, target, { terms: 'Net 7', defaultTerms: 'Net 7' });
  expect(selectCompany(getState()).defaultTerms).toBe('Net 7');
});

test('a revision is a draft with a suffix and the same total', async () => {
  const { workspace, sentQuote, getQuote } = await createSentQuote();
  await reviseQuote(workspace, sentQuote);
  expect(getQuote()).toMatchObject({ number: 'Q-0001-2', status: 'draft', total: 156 });
});

test('a revision of an earlier version takes the next suffix', async () => {
  const { workspace, sentQuote, send } = await createSentQuote();
  await reviseQuote(workspace, sentQuote);
  await send();
  expect((await reviseQuote(workspace, sentQuote)).number).toBe('Q-0001-3');
});

test('revising twice keeps one draft', async () => {
  const { workspace, project, sentQuote, getState } = await createSentQuote();
  await reviseQuote(workspace, sentQuote);
  await reviseQuote(workspace, sentQuote);
  expect(selectQuotes(getState(), project.id)).toHaveLength(2);
});

test('editing a revision leaves the sent version as it was', async () => {
  const { workspace, project, sentQuote, getState, getLines } = await createSentQuote();
  await reviseQuote(workspace, sentQuote);
  await updateLine(workspace, getLines()[0], { qty: 9 });
  const earlierQuote = selectQuotes(getState(), project.id)[1];
  expect(earlierQuote.sentSnapshot.lines[0].qty).toBe(2);
});

test('a copy on another project has the same lines under a new number', async () => {
  const { workspace, sentQuote } = await createSentQuote();
  const other = createQuoteDriver(workspace, await workspace.receiveProject());
  await copyQuote(workspace, other.target, sentQuote);
  expect(other.getQuote()).toMatchObject({ number: 'Q-0002', status: 'draft', total: 156 });
  expect(other.getLines().map((line) => line.description)).toEqual(['Labour', 'Cable']);
});
