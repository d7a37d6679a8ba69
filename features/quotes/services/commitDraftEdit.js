import {
  createClaimChange,
  selectNextQuoteNumber,
  selectNextRevisionNumber,
} from '../../../domain/quoteNumbers';
import {
  getDefaultDetails,
  LINE_FIELD_NAMES,
  MAX_LINE_COUNT,
  selectDraftLines,
  selectQuotes,
} from '../../../domain/quotes';
import { selectLatestContent } from '../../../domain/quoteSnapshot';
import { calculateQuoteTotals } from '../../../domain/quoteTotals';
import {
  createRecord,
  createRecordId,
  deleteRecord,
  updateRecord,
} from '../../../domain/records/changes';
import { selectCompany } from '../../../domain/records/selectors';
import { pickFields } from '../../../utils/collections';
import { UserError } from '../../../utils/UserError';
import { requireOpenProject } from '../../projects/services/requireOpenProject';
import { requireQuote } from './requireQuote';

// Far below the size at which a JavaScript number loses the minor unit.
const MAX_TOTAL = 1e12;
const STORED_LINE_FIELD_NAMES = ['id', 'originId', 'position', ...LINE_FIELD_NAMES];

/** `lines` followed by a new line for each of `additions`. */
export function appendLines(lines, additions) {
  const lastPosition = lines.at(-1)?.position ?? 0;
  const newLines = additions.map((fields, index) => ({
    ...fields,
    id: createRecordId(),
    position: lastPosition + index + 1,
  }));
  return [...lines, ...newLines];
}

/** An unsaved draft: a revision of `source`, or without one the project's first quote. */
function buildDraft(state, projectId, source) {
  const defaults = getDefaultDetails(selectCompany(state));
  const { lines = [], ...details } = source ? selectLatestContent(state, source) : defaults;
  const number = source
    ? selectNextRevisionNumber(state, source.number)
    : selectNextQuoteNumber(state);
  const validUntil =
    details.validUntil > defaults.validUntil ? details.validUntil : defaults.validUntil;
  return {
    isNew: true,
    quote: { ...details, id: createRecordId(), projectId, number, validUntil },
    lines: appendLines([], lines),
  };
}

function resolveDraft(state, { projectId, quoteId, sourceId }) {
  const quotes = selectQuotes(state, projectId);
  const quote = quoteId
    ? requireQuote(state, { id: quoteId, projectId }, ['draft'])
    : quotes.find(({ status }) => status === 'draft');
  if (quote) return { isNew: false, quote, lines: selectDraftLines(state, quote) };
  return buildDraft(state, projectId, quotes.find(({ id }) => id === sourceId) ?? quotes[0]);
}

function createLineChanges({ id: quoteId, projectId }, storedLines, nextLines) {
  const unchangedLines = new Set(storedLines);
  const nextIds = new Set(nextLines.map((line) => line.id));
  const saveLine = (line) =>
    createRecord('quoteLines', {
      ...pickFields(line, STORED_LINE_FIELD_NAMES),
      projectId,
      quoteId,
      deleted: false,
    });
  return [
    ...nextLines.filter((line) => !unchangedLines.has(line)).map(saveLine),
    ...storedLines
      .filter((line) => !nextIds.has(line.id))
      .map((line) => deleteRecord('quoteLines', line)),
  ];
}

function createQuoteChanges({ isNew, quote }, details, lines) {
  const totals = calculateQuoteTotals({ ...quote, ...details, lines });
  if (totals.total > MAX_TOTAL) {
    throw new UserError('That makes the quote too large. Check the quantity and the price.');
  }
  return isNew
    ? [createRecord('quotes', { ...quote, ...details, ...totals }), createClaimChange(quote)]
    : [updateRecord('quotes', quote, { ...details, ...totals })];
}

/**
 * Saves one edit of a draft, with its totals, as one command. Resolves to the draft's `{ id, number }`.
 *
 * `target` is `{ projectId, quoteId }`. Without `quoteId` it means the project's draft, which is
 * created if needed: as a revision of `target.sourceId` or the newest version, or as a first quote.
 * `createEdit({ state, lines })` returns `{ label, lines, details, changes }`, of which only `label`
 * is required; `changes` are to other collections.
 */
export async function commitDraftEdit({ store }, target, createEdit) {
  await store.loadProjects([target.projectId]);
  const { quote } = await store.commit((state) => {
    requireOpenProject(state, target.projectId);
    const draft = resolveDraft(state, target);
    const edit = createEdit({ state, lines: draft.lines });
    const { label, lines = draft.lines, details, changes = [] } = edit;
    // Two offline devices can exceed the limit together, so an edit that adds nothing must pass.
    if (lines.length > Math.max(MAX_LINE_COUNT, draft.lines.length)) {
      throw new UserError(
        `A quote holds up to ${MAX_LINE_COUNT} lines. Delete or combine some to add more.`,
      );
    }
    return {
      quote: draft.quote,
      label: `${label} (${draft.quote.number})`,
      changes: [
        ...createLineChanges(draft.quote, draft.isNew ? [] : draft.lines, lines),
        ...createQuoteChanges(draft, details, lines),
        ...changes,
      ],
    };
  });
  return { id: quote.id, number: quote.number };
}
