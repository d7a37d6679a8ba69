import { selectQuotes } from '../../../domain/quotes';
import { deleteRecord } from '../../../domain/records/changes';
import { selectRecord, selectRecords } from '../../../domain/records/selectors';
import { createStatusChange } from '../../../domain/statusUpdates';
import { createLocalQuote, LABOUR } from '../../../tests/support/quoteFixtures';
import { reviseQuote } from './draftCommands';
import { acceptQuote, clearQuoteAnswer, convertQuoteLines, declineQuote } from './statusCommands';

const ALL_KINDS = ['service', 'material'];

async function createAcceptedQuote(options) {
  const driver = await createLocalQuote(options);
  const { workspace, project, getState } = driver;
  const quote = await driver.send();
  await acceptQuote(workspace, quote);
  return {
    ...driver,
    quote,
    getStage: () => selectRecord(getState(), 'projects', project.id).stage,
    listRecords: (collection) => selectRecords(getState(), collection, project.id),
  };
}

test.each([
  ['quoting', 'planning'],
  ['execution', 'execution'],
  ['completion', 'completion'],
])('accepting leaves a project that was in %s in %s', async (stage, expectedStage) => {
  const { getStage } = await createAcceptedQuote({ project: { stage } });
  expect(getStage()).toBe(expectedStage);
});

test('a draft cannot be accepted', async () => {
  const { workspace, getQuote } = await createLocalQuote();
  await expect(acceptQuote(workspace, getQuote())).rejects.toThrow('Send it first.');
});

test('accepting a revision withdraws the earlier acceptance', async () => {
  const { workspace, project, quote, send, getState } = await createAcceptedQuote();
  await reviseQuote(workspace, quote);
  await acceptQuote(workspace, await send());
  const statuses = selectQuotes(getState(), project.id).map(({ status }) => status);
  expect(statuses).toEqual(['accepted', 'sent']);
});

test('correcting a mistaken Accepted returns the project to Quoting', async () => {
  const { workspace, quote, getQuote, getStage } = await createAcceptedQuote();
  await clearQuoteAnswer(workspace, quote);
  expect([getQuote().status, getStage()]).toEqual(['sent', 'quoting']);
});

test('correcting a mistaken Accepted keeps the stage once a task has started', async () => {
  const { workspace, project, quote, getState, getStage } = await createAcceptedQuote();
  const task = await workspace.receive('tasks', { projectId: project.id, title: 'A', position: 1 });
  const changes = [createStatusChange(getState(), task, 'doing')];
  await workspace.store.commit({ label: 'Start task', changes });
  await clearQuoteAnswer(workspace, quote);
  expect(getStage()).toBe('planning');
});

test('declining a revision leaves the stage that the accepted version earned', async () => {
  const { workspace, quote, send, getStage } = await createAcceptedQuote();
  await reviseQuote(workspace, quote);
  await declineQuote(workspace, await send());
  expect(getStage()).toBe('planning');
});

describe('convertQuoteLines', () => {
  test('turns services into tasks and materials into the materials list', async () => {
    const { workspace, quote, listRecords } = await createAcceptedQuote();
    await convertQuoteLines(workspace, quote, ALL_KINDS);
    expect(listRecords('tasks')).toMatchObject([{ title: 'Labour' }]);
    expect(listRecords('materialItems')).toMatchObject([{ name: 'Cable', qty: 1, unit: 'roll' }]);
  });

  test('copies no price', async () => {
    const { workspace, quote, listRecords } = await createAcceptedQuote();
    await convertQuoteLines(workspace, quote, ALL_KINDS);
    const records = [...listRecords('tasks'), ...listRecords('materialItems')];
    expect(JSON.stringify(records)).not.toMatch(/price|total/i);
  });

  test('converts only the chosen kinds', async () => {
    const { workspace, quote, listRecords } = await createAcceptedQuote();
    await convertQuoteLines(workspace, quote, ['material']);
    expect(listRecords('tasks')).toEqual([]);
  });

  test('does not bring back a task that was deleted', async () => {
    const { workspace, quote, listRecords } = await createAcceptedQuote();
    await convertQuoteLines(workspace, quote, ALL_KINDS);
    const changes = [deleteRecord('tasks', listRecords('tasks')[0])];
    await workspace.store.commit({ label: 'Delete task', changes });
    await convertQuoteLines(workspace, quote, ALL_KINDS);
    expect(listRecords('tasks')).toEqual([]);
  });

  test('converts only the new lines of a revision', async () => {
    const { workspace, quote, addLines, send, listRecords } = await createAcceptedQuote();
    await convertQuoteLines(workspace, quote, ALL_KINDS);
    await addLines([{ ...LABOUR, description: 'Testing' }]);
    const revision = await send();
    await acceptQuote(workspace, revision);
    await convertQuoteLines(workspace, revision, ALL_KINDS);
    expect(listRecords('tasks').map((task) => task.title)).toEqual(['Labour', 'Testing']);
  });
});
