import { createPriceFormatters } from '../../../domain/createPriceFormatters';
import { selectSnapshot } from '../../../domain/quoteSnapshot';
import { getFormatters } from '../../../hooks/useFormatters';
import { getCurrentDate } from '../../../utils/dates';
import { createDocument } from '../../documents/services/documentCommands';
import { QUOTE_CSS, renderQuoteBody } from './renderQuoteBody';

/** The printable document of `quote`: what was sent, or for a draft what would be sent today. */
export function createQuoteDocument(workspace, quote) {
  const snapshot = selectSnapshot(workspace.store.getState(), quote, getCurrentDate());
  const { company, client, site, currency, issueDate, validUntil } = snapshot;
  const formatters = getFormatters(workspace.services.device.locale);
  return createDocument(workspace, {
    company,
    title: 'Quote',
    reference: quote.number,
    subtitle: formatters.formatDate(issueDate, 'long'),
    fileName: `Quote ${quote.number} ${client.name}`,
    details: [
      { label: 'Prepared for', lines: [client.name, client.phone, client.email] },
      { label: 'Job and site', lines: [site.title, site.address] },
      { label: 'Valid until', lines: [formatters.formatDate(validUntil, 'long')] },
    ],
    css: QUOTE_CSS,
    body: renderQuoteBody(snapshot, createPriceFormatters(formatters, currency)),
  });
}
