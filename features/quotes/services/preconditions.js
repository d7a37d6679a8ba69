import { selectRecord } from '../../../domain/records/selectors';
import { UserError } from '../../../utils/UserError';

export function requireOpenProject(state, projectId) {
  const project = selectRecord(state, 'projects', projectId);
  if (!project) throw new UserError('This project is no longer here.');
  if (project.stage === 'closed') {
    throw new UserError('This project is closed. Reopen it to change its quote.');
  }
  return project;
}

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
