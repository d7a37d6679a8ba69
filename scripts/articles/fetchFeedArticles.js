const { createHash } = require('node:crypto');
const FeedParser = require('rss-parser');

const REQUEST_TIMEOUT_MS = 20000;
const MAX_ITEMS_PER_FEED = 50;
const MAX_TITLE_LENGTH = 200;
const MAX_SUMMARY_LENGTH = 500;
const MAX_URL_LENGTH = 2000;
const TRACKING_PARAMETER = /^(utm_.*|fbclid|gclid)$/;

// `includeSnippet` adds `<field>Snippet`, the field without HTML tags and entities.
const PLAIN_TEXT_FIELDS = ['title', 'summary'].map((name) => [
  name,
  name,
  { includeSnippet: true },
]);

function truncateText(text = '', maxLength) {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join('')}…`
    : characters.join('');
}

/** The story's address without tracking parameters, or null unless it is http(s). */
function parseStoryUrl(link, feedUrl) {
  if (typeof link !== 'string' || link.trim() === '' || !URL.canParse(link, feedUrl)) return null;
  const url = new URL(link, feedUrl);
  if (!['http:', 'https:'].includes(url.protocol) || url.href.length > MAX_URL_LENGTH) return null;
  for (const name of [...url.searchParams.keys()]) {
    if (TRACKING_PARAMETER.test(name)) url.searchParams.delete(name);
  }
  return url;
}

// Two feeds that link to one story give it the same id, whatever the scheme or fragment.
function createArticleId({ host, pathname, search }) {
  const storyKey = `${host}${pathname.replace(/\/$/, '')}${search}`;
  return `news-${createHash('sha256').update(storyKey).digest('hex').slice(0, 32)}`;
}

function toArticle(item, feed) {
  const url = parseStoryUrl(item.link, feed.url);
  const title = truncateText(item.titleSnippet, MAX_TITLE_LENGTH);
  if (!url || !title) return null;
  const publishedAt = Date.parse(item.isoDate);
  return {
    id: createArticleId(url),
    kind: 'news',
    topic: feed.topic,
    title,
    summary: truncateText(item.summarySnippet || item.contentSnippet, MAX_SUMMARY_LENGTH),
    blocks: [],
    sourceName: feed.name,
    url: url.href,
    // A future date would pin the story to the top of the list.
    publishedAt: publishedAt < Date.now() ? publishedAt : Date.now(),
  };
}

/** The headlines of the RSS or Atom `feed` (`{ name, topic, url }`) that have a title and a link. */
async function fetchFeedArticles(feed) {
  const parser = new FeedParser({
    customFields: { item: PLAIN_TEXT_FIELDS },
    // The parser's own `timeout` rejects but leaves the socket open.
    requestOptions: { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) },
  });
  const { items } = await parser.parseURL(feed.url);
  return items
    .slice(0, MAX_ITEMS_PER_FEED)
    .map((item) => toArticle(item, feed))
    .filter(Boolean);
}

module.exports = { fetchFeedArticles };
