// Publishes content/learning/*.md and imports the feeds that content/feeds.json lists.
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { initializeApp } = require('firebase-admin/app');
const { getFirestore } = require('firebase-admin/firestore');
const { z } = require('zod');
const { fetchFeedArticles } = require('./articles/fetchFeedArticles');
const { readLearningArticles } = require('./articles/readLearningArticles');
const { addNewsArticles, replaceLearningArticles } = require('./articles/saveArticles');

const USAGE = 'Usage: node scripts/publishArticles.js --project <project id> [--feeds <JSON file>]';
const OPTIONS = {
  project: { type: 'string' },
  feeds: { type: 'string', default: path.join(__dirname, '../content/feeds.json') },
};

const feedListSchema = z.array(
  z.object({
    name: z.string().min(1).max(60),
    topic: z.string().min(1).max(40),
    url: z.url({ protocol: /^https?$/ }),
  }),
);

function readFeeds(filePath) {
  const result = feedListSchema.safeParse(JSON.parse(fs.readFileSync(filePath, 'utf8')));
  if (!result.success) throw new Error(`${filePath}: ${z.prettifyError(result.error)}`);
  return result.data;
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

async function publishArticles() {
  const { values } = parseArgs({ options: OPTIONS });
  if (!values.project) throw new Error(USAGE);
  const feeds = readFeeds(values.feeds);
  const articles = readLearningArticles();
  const firestore = getFirestore(initializeApp({ projectId: values.project }));

  const { savedCount, removedCount } = await replaceLearningArticles(firestore, articles);
  console.log(`Learning: ${savedCount} saved, ${removedCount} removed`);

  for (const feed of feeds) {
    try {
      const addedCount = await addNewsArticles(firestore, await fetchFeedArticles(feed));
      console.log(`${feed.name}: ${addedCount} added`);
    } catch (error) {
      // One unreachable feed must not hold back the others.
      reportFailure(`${feed.name} (${feed.url}) failed: ${error.message}`);
    }
  }
}

publishArticles().catch((error) => reportFailure(error.message));
