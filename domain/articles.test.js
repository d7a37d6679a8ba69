import { formatReadingTime, groupArticlesByTopic, searchArticles } from './articles';

const createArticle = (title, topic, text = '') => ({
  title,
  topic,
  summary: '',
  blocks: [{ type: 'paragraph', text }],
});

const stairs = createArticle('Stairs', 'Carpentry', 'Keep the façade clear');
const doors = createArticle('Doors', 'Carpentry');
const drains = createArticle('Drains', 'Plumbing');
const rates = createArticle('Rates', 'Running a business');
const articles = [rates, stairs, drains, doors];

test('groups list the company’s trades first, then the other topics alphabetically', () => {
  expect(groupArticlesByTopic(articles, ['plumbing'])).toEqual([
    { topic: 'Plumbing', articles: [drains] },
    { topic: 'Carpentry', articles: [doors, stairs] },
    { topic: 'Running a business', articles: [rates] },
  ]);
});

test.each([
  ['a title in any case', 'DRAIN', [drains]],
  ['a topic', 'carpentry', [stairs, doors]],
  ['body text without its accent', 'facade', [stairs]],
  ['words in any order, with stray spaces', ' clear  stairs ', [stairs]],
  ['everything for a blank query', '  ', articles],
  ['nothing for punctuation that no article has', '(*', []],
])('search finds %s', (_, query, expected) => {
  expect(searchArticles(articles, query)).toEqual(expected);
});

test('reading time rounds up', () => {
  expect(formatReadingTime(createArticle('', '', 'word '.repeat(250)))).toBe('2 min read');
});
