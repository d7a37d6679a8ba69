import { selectRecord } from '../../../domain/records/selectors';
import { UserError } from '../../../utils/UserError';

/** The current record of a quote, which another device may have changed since the screen drew it. */
export function requireQuote(state, { id, projectId }, expectedStatuses) {
  const quote = selectRecord(state, 'quotes', id, projectId);
  if (!quote) throw new UserError('This quote has been deleted.');
  if (expectedStatuses.includes(quote.status)) return quote;
  throw new UserError(
    quote.status === 'draft'
      ? `${quote.number} is a draft. Send it first.`
      : `${quote.number} has been ${quote.status}. Revise it to make changes.`,
  );
}
