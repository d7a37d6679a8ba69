import { findTopicTrade } from '../../../domain/articles';

const TRADE_TONES = {
  electrical: 'yellow',
  carpentry: 'orange',
  masonry: 'red',
  painting: 'purple',
  plumbing: 'blue',
  general: 'grey',
};

/** The `icon` and `tone` of an article's topic. */
export function getTopicStyle(topic) {
  const trade = findTopicTrade(topic);
  return trade
    ? { icon: trade.icon, tone: TRADE_TONES[trade.id] }
    : { icon: 'briefcase-outline', tone: 'green' };
}
