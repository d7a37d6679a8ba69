export const TRADES = [
  { id: 'electrical', label: 'Electrical', icon: 'flash-outline' },
  { id: 'carpentry', label: 'Carpentry', icon: 'hammer-outline' },
  { id: 'masonry', label: 'Masonry', icon: 'grid-outline' },
  { id: 'painting', label: 'Painting', icon: 'brush-outline' },
  { id: 'plumbing', label: 'Plumbing', icon: 'water-outline' },
  { id: 'general', label: 'General building', icon: 'home-outline' },
];

export const TRADE_IDS = TRADES.map((trade) => trade.id);

export function getTradeLabel(tradeId) {
  return TRADES.find((trade) => trade.id === tradeId).label;
}
