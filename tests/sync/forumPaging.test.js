import fs from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { getDocsFromServer } from 'firebase/firestore';
import { EMULATOR_PORTS } from '../../dev/emulators';
import { createCommunityClient } from '../../services/firebase/createCommunityClient';
import { chunkItems } from '../../utils/collections';
import { createAdminClient } from '../support/firebaseAdmin';

jest.mock('firebase/firestore', () => {
  const sdk = jest.requireActual('firebase/firestore');
  return { ...sdk, getDocsFromServer: jest.fn(sdk.getDocsFromServer) };
});

// The forum is global, so this file has an emulator project of its own.
const PROJECT_ID = 'demo-forum-paging';
const POST_COUNT = 10000;
const PAGE_SIZE = 20;

let environment;
let client;

// Only the fields that the queries and the rules read, to keep the setup short.
const createPost = (id, postedAt, fields) => ({
  id,
  postedAt: new Date(postedAt),
  threadId: null,
  hidden: false,
  deleted: false,
  ...fields,
});

function writePosts(posts) {
  const { firestore } = createAdminClient({ projectId: PROJECT_ID });
  function writeChunk(chunk) {
    const batch = firestore.batch();
    for (const { id, ...data } of chunk) batch.set(firestore.doc(`forumPosts/${id}`), data);
    return batch.commit();
  }
  return Promise.all(chunkItems(posts, 500).map(writeChunk));
}

async function countDocumentReads() {
  const snapshots = await Promise.all(getDocsFromServer.mock.results.map(({ value }) => value));
  return snapshots.reduce((total, snapshot) => total + snapshot.size, 0);
}

const listIds = (page) => page.items.map((post) => post.id);

beforeAll(async () => {
  const rules = fs.readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: '127.0.0.1', port: EMULATOR_PORTS.firestore, rules },
  });
  client = createCommunityClient(environment.authenticatedContext('reader').firestore());
});

afterEach(async () => {
  getDocsFromServer.mockClear();
  await environment.clearFirestore();
});

afterAll(() => environment.cleanup());

test('opening a forum of 10,000 posts reads one page', async () => {
  await writePosts(Array.from({ length: POST_COUNT }, (_, index) => createPost(`${index}`, index)));

  const page = await client.fetchThreadPage(null);

  expect(page.items[0].id).toBe(`${POST_COUNT - 1}`);
  expect(await countDocumentReads()).toBe(PAGE_SIZE);
});

test('threads posted in one batch, with one timestamp, page without a gap or a repeat', async () => {
  const posts = Array.from({ length: PAGE_SIZE + 5 }, (_, index) => createPost(`${index}`, 1));
  await writePosts(posts);

  const firstPage = await client.fetchThreadPage(null);
  const lastPage = await client.fetchThreadPage(firstPage.nextCursor);

  const ids = [...listIds(firstPage), ...listIds(lastPage)];
  expect(ids.sort()).toEqual(posts.map((post) => post.id).sort());
  expect(lastPage.nextCursor).toBeNull();
});

test('a page leaves out replies and hidden threads', async () => {
  await writePosts([
    createPost('visible', 1),
    createPost('hidden', 2, { hidden: true }),
    createPost('reply', 3, { threadId: 'visible' }),
  ]);

  expect(listIds(await client.fetchThreadPage(null))).toEqual(['visible']);
});

test('a deleted thread is listed only while it has a readable reply', async () => {
  await writePosts([
    createPost('answered', 1, { deleted: true }),
    createPost('reply', 2, { threadId: 'answered' }),
    createPost('unanswered', 3, { deleted: true }),
    createPost('deleted-reply', 4, { threadId: 'unanswered', deleted: true }),
  ]);

  expect(listIds(await client.fetchThreadPage(null))).toEqual(['answered']);
});
