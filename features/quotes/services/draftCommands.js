import { LINE_FIELD_NAMES } from '../../../domain/quotes';
import { selectLatestContent } from '../../../domain/quoteSnapshot';
import { updateRecord } from '../../../domain/records/changes';
import { selectCompany } from '../../../domain/records/selectors';
import { pickFields } from '../../../utils/collections';
import { appendLines, commitDraftEdit } from './commitDraftEdit';

// `target` is as in commitDraftEdit.

/** `defaultTerms`, when given, becomes the company's terms for new quotes. */
export function updateQuoteDetails(workspace, target, { defaultTerms, ...details }) {
  return commitDraftEdit(workspace, target, ({ state }) => ({
    label: 'Edit quote details',
    details,
    changes:
      defaultTerms === undefined
        ? []
        : [updateRecord('companies', selectCompany(state), { defaultTerms })],
  }));
}

/** Starts a draft revision of `quote`. A project that already has a draft keeps that one. */
export function reviseQuote(workspace, quote) {
  const target = { projectId: quote.projectId, sourceId: quote.id };
  return commitDraftEdit(workspace, target, () => ({ label: 'Revise quote' }));
}

/** Copies the lines, notes, terms and layout of `source`. The tax rate and validity stay current. */
export function copyQuote(workspace, target, source) {
  return commitDraftEdit(workspace, target, ({ state, lines }) => {
    const content = selectLatestContent(state, source);
    return {
      label: `Copy ${source.number}`,
      lines: appendLines(
        lines,
        content.lines.map((line) => pickFields(line, LINE_FIELD_NAMES)),
      ),
      details: pickFields(content, ['notes', 'terms', 'showsSectionTotalsOnly']),
    };
  });
}
