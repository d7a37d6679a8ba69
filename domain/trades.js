export const TRADES = [
  { id: 'electrical', label: 'Electrical', icon: 'flash-outline', tone: 'yellow' },
  { id: 'carpentry', label: 'Carpentry', icon: 'hammer-outline', tone: 'orange' },
  { id: 'masonry', label: 'Masonry', icon: 'grid-outline', tone: 'red' },
  { id: 'painting', label: 'Painting', icon: 'brush-outline', tone: 'purple' },
  { id: 'plumbing', label: 'Plumbing', icon: 'water-outline', tone: 'blue' },
  { id: 'general', label: 'General building', icon: 'home-outline', tone: 'grey' },
];

export const TRADE_IDS = TRADES.map((trade) => trade.id);

export function getTradeLabel(tradeId) {
  return TRADES.find((trade) => trade.id === tradeId).label;
}
