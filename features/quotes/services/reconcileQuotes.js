import {
  createClaimChange,
  selectClaimState,
  selectReplacementNumber,
} from '../../../domain/quoteNumbers';
import { TOTAL_FIELD_NAMES } from '../../../domain/quotes';
import { updateRecord } from '../../../domain/records/changes';
import { listLiveRecords, selectLoadedTables } from '../../../domain/records/selectors';
import { pickFields, sortItems } from '../../../utils/collections';
import { memoizeByReference } from '../../../utils/memoizeByReference';

// Repairs what only two devices working apart can cause. Each repair is a command.

function planRenumbering(state, quote) {
  const number = selectReplacementNumber(state, quote);
  return {
    label: `Renumber ${quote.number} to ${number}`,
    message: `${quote.number} was taken on another device, so your draft is now ${number}.`,
    changes: [updateRecord('quotes', quote, { number }), createClaimChange({ ...quote, number })],
  };
}

/** A late edit or deletion of the draft must not alter a quote that has been sent. */
function planRestoration(quote) {
  if (!quote.sentSnapshot) return null;
  const fields = {
    deleted: false,
    ...pickFields(quote.sentSnapshot, TOTAL_FIELD_NAMES),
  };
  if (Object.keys(fields).every((name) => quote[name] === fields[name])) return null;
  return {
    label: `Keep ${quote.number} as it was sent`,
    changes: [updateRecord('quotes', quote, fields)],
  };
}

/** Of two accepted versions, the later acceptance stands. */
function planWithdrawal(quotes) {
  const acceptedQuotes = sortItems(
    quotes.filter((quote) => quote.status === 'accepted'),
    (quote) => `${quote.fieldGroupUpdatedAt.lifecycle}:${quote.id}`,
  );
  if (acceptedQuotes.length < 2) return null;
  return {
    label: `Keep only ${acceptedQuotes.at(-1).number} accepted`,
    changes: [updateRecord('quotes', acceptedQuotes[0], { status: 'sent' })],
  };
}

const inspectTable = memoizeByReference((table) => ({
  repair:
    Object.values(table).map(planRestoration).find(Boolean) ??
    planWithdrawal(listLiveRecords(table)),
  drafts: listLiveRecords(table).filter((quote) => quote.status === 'draft'),
}));

/** The next repair that the loaded quotes need, or null. */
export function selectNextRepair(state) {
  for (const table of selectLoadedTables(state, 'quotes')) {
    const { repair, drafts } = inspectTable(table);
    if (repair) return repair;
    const lostDraft = drafts.find((draft) => selectClaimState(state, draft) === 'lost');
    if (lostDraft) return planRenumbering(state, lostDraft);
  }
  return null;
}

/** Commits every needed repair. Resolves to the messages that the owner should see. */
export async function reconcileQuotes({ store }) {
  const messages = [];
  while (selectNextRepair(store.getState())) {
    const { message } = await store.commit((state) => selectNextRepair(state) ?? { changes: [] });
    if (message) messages.push(message);
  }
  return messages;
}
