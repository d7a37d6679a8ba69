/** "12 Jan", or "12 Jan – 14 Jan". `formatDate` is the formatter of that name. */
export function formatDateRange(firstDate, lastDate, formatDate) {
  return firstDate === lastDate
    ? formatDate(firstDate)
    : `${formatDate(firstDate)} – ${formatDate(lastDate)}`;
}
