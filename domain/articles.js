import { groupItems, sortItems } from '../utils/collections';
import { memoizeByReference } from '../utils/memoizeByReference';
import { createSearchMatcher, normalizeText } from '../utils/text';
import { TRADES } from './trades';

const WORDS_PER_MINUTE = 200;

const getBodyText = (article) => article.blocks.map((block) => block.text).join(' ');

const getSearchText = memoizeByReference((article) =>
  normalizeText([article.title, article.topic, article.summary, getBodyText(article)].join(' ')),
);

export function formatReadingTime(article) {
  return `${Math.ceil(getBodyText(article).split(' ').length / WORDS_PER_MINUTE)} min read`;
}

/** The entry of TRADES that `topic` names, or undefined for a topic such as business. */
export function findTopicTrade(topic) {
  return TRADES.find((trade) => trade.label === topic);
}

export function searchArticles(articles, query) {
  if (query.trim() === '') return articles;
  const isMatch = createSearchMatcher(query);
  return articles.filter((article) => isMatch(getSearchText(article)));
}

/** `{ topic, articles }` groups in alphabetical order, with the topics of `tradeIds` first. */
export function groupArticlesByTopic(articles, tradeIds) {
  const sortedArticles = sortItems(articles, (article) => article.title);
  const groups = [...groupItems(sortedArticles, (article) => article.topic)].map(
    ([topic, topicArticles]) => ({ topic, articles: topicArticles }),
  );
  const getRank = (topic) => (tradeIds.includes(findTopicTrade(topic)?.id) ? 0 : 1);
  return sortItems(groups, ({ topic }) => `${getRank(topic)}${topic}`);
}
