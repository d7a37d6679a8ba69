import { selectRecords } from '../../domain/records/selectors';
import { buildServerRecord, createLocalWorkspace } from '../../tests/support/createLocalWorkspace';
import { downloadInPages, getResumeTime } from './downloadInPages';

const QUERY = { collection: 'participants', cursorKeys: ['participants'] };
const FIRST_PAGE_TIME = 1000000;

const createPage = (name, serverUpdatedAt, nextPosition) => ({
  records: [
    buildServerRecord(
      'participants',
      { kind: 'client', name },
      { serverFields: { serverUpdatedAt } },
    ),
  ],
  nextPosition,
});

async function interruptAfterFirstPage() {
  const { store } = await createLocalWorkspace();
  const readPage = jest
    .fn()
    .mockResolvedValueOnce(createPage('First', FIRST_PAGE_TIME, 'position'))
    .mockRejectedValueOnce(new Error('Connection lost'));
  const download = () =>
    downloadInPages({ query: QUERY, store, remote: { readPage }, isCurrent: () => true });
  await expect(download()).rejects.toThrow('Connection lost');
  return { store, readPage, download };
}

test('an interrupted download keeps the pages that arrived', async () => {
  const { store } = await interruptAfterFirstPage();
  expect(selectRecords(store.getState(), 'participants')).toMatchObject([{ name: 'First' }]);
});

test('an interrupted download resumes after its last page', async () => {
  const { readPage, download } = await interruptAfterFirstPage();
  readPage.mockResolvedValueOnce(createPage('Second', FIRST_PAGE_TIME + 1, null));
  await download();
  expect(readPage.mock.lastCall[0].changedAfter).toBe(getResumeTime(FIRST_PAGE_TIME));
});

test('the query’s cursor is set only by the last page', async () => {
  const { store, readPage, download } = await interruptAfterFirstPage();
  expect(store.getCursors().participants).toBeUndefined();
  readPage.mockResolvedValueOnce(createPage('Second', FIRST_PAGE_TIME + 1, null));
  await download();
  expect(store.getCursors().participants).toBe(FIRST_PAGE_TIME + 1);
});
