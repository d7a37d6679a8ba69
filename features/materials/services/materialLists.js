import { sortItems } from '../../../utils/collections';

/** Both lists are in the order of adding. */
export function splitByPurchase(materials) {
  const sorted = sortItems(materials, (material) => material.createdAt);
  return {
    toBuy: sorted.filter((material) => !material.purchased),
    bought: sorted.filter((material) => material.purchased),
  };
}

export function formatQuantity({ qty, unit }, { formatNumber }) {
  return `${formatNumber(qty)} ${unit}`.trim();
}

/** What is left to buy, as a message for a merchant or a colleague. */
export function formatShoppingList(project, materials, formatters) {
  const lines = splitByPurchase(materials).toBuy.map(
    (material) => `• ${material.name}: ${formatQuantity(material, formatters)}`,
  );
  const heading = [`Materials for ${project.title}`, project.address].filter(Boolean);
  return [...heading, '', ...lines].join('\n');
}
