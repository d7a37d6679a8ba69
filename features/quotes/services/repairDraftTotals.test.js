import { CABLE, confirmOutbox, createLocalQuote } from '../../../tests/support/quoteFixtures';
import { repairDraftTotals } from './repairDraftTotals';

/** A synced draft that stores a total of 156, while a line from another device makes it 192. */
async function createStaleDraft({ isLive }) {
  const driver = await createLocalQuote();
  const { workspace, project, getQuote } = driver;
  await confirmOutbox(workspace);
  const line = { ...CABLE, projectId: project.id, quoteId: getQuote().id, position: 3 };
  await workspace.receive('quoteLines', line);
  workspace.sync.status.setState({ isLive });
  return driver;
}

test('stores the totals of the merged lines', async () => {
  const { workspace, getQuote } = await createStaleDraft({ isLive: true });
  await repairDraftTotals(workspace);
  expect(getQuote()).toMatchObject({ subtotal: 160, tax: 32, total: 192 });
});

test('waits for sync to be live, since lines may be missing', async () => {
  const { workspace, getQuote } = await createStaleDraft({ isLive: false });
  await repairDraftTotals(workspace);
  expect(getQuote().total).toBe(156);
});

test('writes nothing when the totals agree', async () => {
  const { workspace, getState } = await createLocalQuote();
  await confirmOutbox(workspace);
  workspace.sync.status.setState({ isLive: true });
  await repairDraftTotals(workspace);
  expect(getState().outbox).toEqual([]);
});
