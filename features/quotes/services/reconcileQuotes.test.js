import { selectQuotes } from '../../../domain/quotes';
import { deleteRecord, updateRecord } from '../../../domain/records/changes';
import { confirmOutbox, createLocalQuote } from '../../../tests/support/quoteFixtures';
import { reviseQuote } from './draftCommands';
import { reconcileQuotes, selectNextRepair } from './reconcileQuotes';

const receiveOtherClaim = (workspace, id) =>
  workspace.receive('quoteNumbers', { id, projectId: 'other-project', quoteId: 'other-quote' });
const commitChanges = ({ store }, changes) => store.commit({ label: 'Other device', changes });

test('a draft that holds its claim needs no repair', async () => {
  const { getState } = await createLocalQuote();
  expect(selectNextRepair(getState())).toBeNull();
});

test('a draft that lost its claim takes the next number, with a message', async () => {
  const { workspace, getQuote } = await createLocalQuote();
  await receiveOtherClaim(workspace, 'Q-0001');
  expect(await reconcileQuotes(workspace)).toEqual([expect.stringContaining('is now Q-0002')]);
  expect(getQuote().number).toBe('Q-0002');
});

test('a revision that lost its claim takes the next suffix', async () => {
  const { workspace, send, getQuote } = await createLocalQuote();
  await confirmOutbox(workspace);
  await reviseQuote(workspace, await send());
  await receiveOtherClaim(workspace, 'Q-0001-2');
  await reconcileQuotes(workspace);
  expect(getQuote().number).toBe('Q-0001-3');
});

test('a sent quote keeps its number when its first claim is lost', async () => {
  const { workspace, send, getQuote } = await createLocalQuote();
  const { number } = await send();
  await receiveOtherClaim(workspace, 'Q-0001');
  await reconcileQuotes(workspace);
  expect(getQuote().number).toBe(number);
});

test('a draft sent before it is renumbered does not use the lost number', async () => {
  const { workspace, send } = await createLocalQuote();
  await receiveOtherClaim(workspace, 'Q-0001');
  expect((await send()).number).toMatch(/^Q-0002[A-Z]{4}$/);
});

test('a sent quote survives a late deletion of its draft', async () => {
  const { workspace, send, getQuote } = await createLocalQuote();
  await commitChanges(workspace, [deleteRecord('quotes', await send())]);
  await reconcileQuotes(workspace);
  expect(getQuote().status).toBe('sent');
});

test('of two accepted versions, one stays accepted', async () => {
  const { workspace, project, send, getState } = await createLocalQuote();
  const original = await send();
  await reviseQuote(workspace, original);
  const changes = [original, await send()].map((quote) =>
    updateRecord('quotes', quote, { status: 'accepted' }),
  );
  await commitChanges(workspace, changes);
  await reconcileQuotes(workspace);
  const statuses = selectQuotes(getState(), project.id).map(({ status }) => status);
  expect(statuses.sort()).toEqual(['accepted', 'sent']);
});
