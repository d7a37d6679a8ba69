import isDeepEqual from 'fast-deep-equal';
import { pickFields } from '../utils/collections';
import {
  DETAIL_FIELD_NAMES,
  LINE_FIELD_NAMES,
  selectDraftLines,
  TOTAL_FIELD_NAMES,
} from './quotes';
import { calculateQuoteTotals } from './quoteTotals';
import { selectCompany, selectTable } from './records/selectors';

const COMPANY_FIELD_NAMES = [
  'name',
  'country',
  'address',
  'phone',
  'email',
  'taxNumber',
  'licenceNumber',
  'logoKey',
];

function pickEditableContent(details, lines) {
  return {
    ...pickFields(details, DETAIL_FIELD_NAMES),
    lines: lines.map((line) => ({
      originId: line.originId ?? line.id,
      ...pickFields(line, LINE_FIELD_NAMES),
    })),
  };
}

/** Everything that the PDF prints apart from the number. Sending stores it as `sentSnapshot`. */
export function createSnapshot({ quote, lines, project, company, issueDate }) {
  const content = pickEditableContent(quote, lines);
  return {
    ...content,
    ...calculateQuoteTotals(content),
    issueDate,
    company: pickFields(company, COMPANY_FIELD_NAMES),
    client: { name: project.clientName, phone: project.clientPhone, email: project.clientEmail },
    site: { title: project.title, address: project.address },
  };
}

/** What the client received, or for a draft would receive on `issueDate`. */
export function selectSnapshot(state, quote, issueDate) {
  return (
    quote.sentSnapshot ??
    createSnapshot({
      quote,
      lines: selectDraftLines(state, quote),
      project: selectTable(state, 'projects')[quote.projectId],
      company: selectCompany(state),
      issueDate,
    })
  );
}

/** The totals that the client received, or for a draft those of its lines. */
export function selectQuoteTotals(state, quote) {
  return quote.sentSnapshot
    ? pickFields(quote.sentSnapshot, TOTAL_FIELD_NAMES)
    : calculateQuoteTotals({ ...quote, lines: selectDraftLines(state, quote) });
}

/** Whether an offline device edited the draft, now `quote` and `lines`, while another sent it. */
export function hasLateEdits(quote, lines) {
  const { sentSnapshot } = quote;
  // A quote can arrive from the server before its lines.
  if (!sentSnapshot || lines.length === 0) return false;
  return !isDeepEqual(
    pickEditableContent(quote, lines),
    pickEditableContent(sentSnapshot, sentSnapshot.lines),
  );
}

/** The details and lines that a revision or a copy of `quote` starts from, late edits included. */
export function selectLatestContent(state, quote) {
  const lines = selectDraftLines(state, quote);
  return quote.sentSnapshot && lines.length === 0
    ? pickEditableContent(quote.sentSnapshot, quote.sentSnapshot.lines)
    : pickEditableContent(quote, lines);
}
