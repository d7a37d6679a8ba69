import { selectProjectStage } from '../../../domain/projectProgress';
import { createConversionChanges } from '../../../domain/quoteConversion';
import { selectQuotes } from '../../../domain/quotes';
import { updateRecord } from '../../../domain/records/changes';
import { requireOpenProject } from '../../projects/services/requireOpenProject';
import { requireQuote } from './requireQuote';

const ISSUED_STATUSES = ['sent', 'accepted', 'declined'];

/** Also moves a Quoting project to Planning, and withdraws the acceptance of any other version. */
export function acceptQuote({ store }, reference) {
  return store.commit((state) => {
    const project = requireOpenProject(state, reference.projectId);
    const quote = requireQuote(state, reference, ISSUED_STATUSES);
    const changes = selectQuotes(state, project.id)
      .filter((other) => other.status === 'accepted' && other.id !== quote.id)
      .map((other) => updateRecord('quotes', other, { status: 'sent' }));
    changes.push(updateRecord('quotes', quote, { status: 'accepted' }));
    if (project.stage === 'quoting') {
      changes.push(updateRecord('projects', project, { stage: 'planning' }));
    }
    return { label: `Mark ${quote.number} accepted`, changes };
  });
}

/** Withdrawing an acceptance returns the project to Quoting, unless work has started. */
function setUnacceptedStatus({ store }, reference, status) {
  return store.commit((state) => {
    const project = requireOpenProject(state, reference.projectId);
    const quote = requireQuote(state, reference, ISSUED_STATUSES);
    const changes = [updateRecord('quotes', quote, { status })];
    if (quote.status === 'accepted' && selectProjectStage(state, project) === 'planning') {
      changes.push(updateRecord('projects', project, { stage: 'quoting' }));
    }
    return { label: `Mark ${quote.number} ${status}`, changes };
  });
}

export const declineQuote = (workspace, quote) => setUnacceptedStatus(workspace, quote, 'declined');

/** Corrects a mistaken Accepted or Declined. */
export const clearQuoteAnswer = (workspace, quote) => setUnacceptedStatus(workspace, quote, 'sent');

/** The number stays, since the PDF may have reached the client after all. */
export function returnQuoteToDraft({ store }, reference) {
  return store.commit((state) => {
    const quote = requireQuote(state, reference, ['sent']);
    const fields = { status: 'draft', sentAt: null, sentSnapshot: null };
    return {
      label: `Return ${quote.number} to draft`,
      changes: [updateRecord('quotes', quote, fields)],
    };
  });
}

/** Turns the accepted quote's lines of `kinds` into tasks and materials. */
export function convertQuoteLines({ store }, reference, kinds) {
  return store.commit((state) => {
    requireOpenProject(state, reference.projectId);
    const quote = requireQuote(state, reference, ['accepted']);
    return {
      label: `Plan the work in ${quote.number}`,
      changes: createConversionChanges(state, quote, kinds),
    };
  });
}
