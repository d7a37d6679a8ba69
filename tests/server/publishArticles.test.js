import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createRecordId } from '../../domain/records/changes';
import { readLearningArticles } from '../../scripts/articles/readLearningArticles';
import { replaceLearningArticles } from '../../scripts/articles/saveArticles';
import { registerCleanup } from '../support/cleanup';
import { createAdminClient } from '../support/firebaseAdmin';
import { renderRssFeed, startFeedServer } from '../support/startFeedServer';

const SCRIPT_PATH = path.join(__dirname, '../../scripts/publishArticles.js');
const STORY = '<title>Story</title><link>https://example.com/story</link>';

let projectId;
let firestore;

// Articles are global, so each test has an emulator project of its own.
beforeEach(() => {
  projectId = `demo-${createRecordId().slice(0, 8)}`;
  ({ firestore } = createAdminClient({ projectId }));
});

async function listArticleIds(kind) {
  const { docs } = await firestore.collection('articles').where('kind', '==', kind).get();
  return docs.map((document) => document.id);
}

/** Runs the script with a feed for each of `feedPaths`. Only /feed exists. */
async function runScript(feedPaths) {
  const origin = await startFeedServer({ '/feed': renderRssFeed(STORY, STORY) });
  const feeds = feedPaths.map((name) => ({ name, topic: 'Masonry', url: origin + name }));
  const feedsPath = path.join(os.tmpdir(), `${createRecordId()}.json`);
  fs.writeFileSync(feedsPath, JSON.stringify(feeds));
  registerCleanup(() => fs.rmSync(feedsPath));
  const scriptArguments = [SCRIPT_PATH, '--project', projectId, '--feeds', feedsPath];
  return new Promise((resolve) => {
    execFile(process.execPath, scriptArguments, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test('the script publishes the learning articles and each story once', async () => {
  const { exitCode } = await runScript(['/feed', '/feed']);

  expect(exitCode).toBe(0);
  expect(await listArticleIds('learning')).toHaveLength(readLearningArticles().length);
  expect(await listArticleIds('news')).toHaveLength(1);
});

test('a failed feed is reported and does not stop the next one', async () => {
  const { exitCode, stdout, stderr } = await runScript(['/missing', '/feed']);

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/missing\) failed: Status code 404/);
  expect(stdout).toContain('/feed: 1 added');
});

test('publishing again writes only what changed', async () => {
  const [editedArticle, removedArticle, ...otherArticles] = readLearningArticles();
  await replaceLearningArticles(firestore, [editedArticle, removedArticle, ...otherArticles]);

  const result = await replaceLearningArticles(firestore, [
    { ...editedArticle, title: 'New title' },
    ...otherArticles,
  ]);

  expect(result).toEqual({ savedCount: 1, removedCount: 1 });
  expect(await listArticleIds('learning')).not.toContain(removedArticle.id);
});
