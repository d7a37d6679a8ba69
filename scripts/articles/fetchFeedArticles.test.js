import { renderRssFeed, startFeedServer } from '../../tests/support/startFeedServer';
import { fetchFeedArticles } from './fetchFeedArticles';

async function fetchDocument(document) {
  const origin = await startFeedServer({ '/feed': document });
  return fetchFeedArticles({ name: 'Trade Press', topic: 'Masonry', url: `${origin}/feed` });
}

const fetchItems = (...items) => fetchDocument(renderRssFeed(...items));
const renderItem = (link, extra = '') => `<title>Story</title><link>${link}</link>${extra}`;

test('an RSS item becomes a plain-text headline, summary and link', async () => {
  const articles = await fetchItems(`
    <title><![CDATA[Lime &amp; cement: what&#8217;s new]]></title>
    <link>https://example.com/lime?page=2&amp;utm_source=rss</link>
    <description><![CDATA[<p>One <b>bold</b> claim.</p><p>Another.</p>]]></description>
    <pubDate>Mon, 05 Jan 2026 09:00:00 GMT</pubDate>`);

  expect(articles).toEqual([
    {
      id: expect.stringMatching(/^news-[0-9a-f]{32}$/),
      kind: 'news',
      topic: 'Masonry',
      title: 'Lime & cement: what’s new',
      summary: 'One bold claim. Another.',
      blocks: [],
      sourceName: 'Trade Press',
      url: 'https://example.com/lime?page=2',
      publishedAt: Date.parse('2026-01-05T09:00:00Z'),
    },
  ]);
});

test('an Atom entry uses its summary and not its full content', async () => {
  const [article] = await fetchDocument(`
    <feed xmlns="http://www.w3.org/2005/Atom"><entry>
      <title type="html">Brick &amp;amp; block</title>
      <link rel="alternate" href="https://example.com/brick"/>
      <summary type="html">&lt;p&gt;Short.&lt;/p&gt;</summary>
      <content>The whole story.</content>
      <updated>2026-01-05T09:00:00Z</updated>
    </entry></feed>`);

  expect(article).toMatchObject({
    title: 'Brick & block',
    summary: 'Short.',
    url: 'https://example.com/brick',
  });
});

test.each(['javascript:alert(1)', 'file:///story.html', 'tel:123', 'http://', ''])(
  'an item with the link "%s" is skipped',
  async (link) => {
    const articles = await fetchItems(renderItem(link), renderItem('https://example.com/kept'));
    expect(articles.map((article) => article.url)).toEqual(['https://example.com/kept']);
  },
);

test('an item without a title is skipped', async () => {
  expect(await fetchItems('<link>https://example.com/story</link>')).toEqual([]);
});

test('variants of one address share an id', async () => {
  const links = [
    'https://example.com/story',
    'http://EXAMPLE.com/story/#comments',
    'https://example.com/story?utm_medium=feed',
  ];
  const articles = await fetchItems(...links.map((link) => renderItem(link)));
  expect(articles.map((article) => article.id)).toEqual(links.map(() => articles[0].id));
});

test('a long description is cut to a summary', async () => {
  const description = `<description>${'word '.repeat(1000)}</description>`;
  const [{ summary }] = await fetchItems(renderItem('https://example.com/story', description));
  expect(summary).toMatch(/^.{499}…$/);
});

test.each([
  ['future', '<pubDate>Thu, 01 Jan 2099 00:00:00 GMT</pubDate>'],
  ['missing', ''],
])('a %s date becomes the time of import', async (_, dateElement) => {
  const startTime = Date.now();
  const [article] = await fetchItems(renderItem('https://example.com/story', dateElement));
  expect(article.publishedAt).toBeGreaterThanOrEqual(startTime);
  expect(article.publishedAt).toBeLessThanOrEqual(Date.now());
});

test('a document that is not a feed is rejected', async () => {
  await expect(fetchDocument('<html></html>')).rejects.toThrow('Feed not recognized');
});
