import { findTopicTrade } from '../../../domain/articles';

const OTHER_TOPIC_STYLE = { icon: 'briefcase-outline', tone: 'green' };

/** The `icon` and `tone` of an article's topic. */
export function getTopicStyle(topic) {
  const { icon, tone } = findTopicTrade(topic) ?? OTHER_TOPIC_STYLE;
  return { icon, tone };
}
