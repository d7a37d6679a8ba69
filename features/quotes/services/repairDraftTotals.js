import { selectQuotes, TOTAL_FIELD_NAMES } from '../../../domain/quotes';
import { selectQuoteTotals } from '../../../domain/quoteSnapshot';
import { updateRecord } from '../../../domain/records/changes';
import { selectRecords } from '../../../domain/records/selectors';
import { isProjectActive } from '../../../domain/stages';

function selectTotalsChanges(state) {
  return selectRecords(state, 'projects')
    .filter(isProjectActive)
    .flatMap((project) => selectQuotes(state, project.id))
    .filter((quote) => quote.status === 'draft')
    .flatMap((draft) => {
      const totals = selectQuoteTotals(state, draft);
      const isStale = TOTAL_FIELD_NAMES.some((name) => draft[name] !== totals[name]);
      return isStale ? [updateRecord('quotes', draft, totals)] : [];
    });
}

/**
 * Two devices that edit different lines of a draft each store totals without the other's edit. This
 * stores the totals of the merged lines, unless this device may differ from the server.
 */
export async function repairDraftTotals({ store, sync }) {
  const isSynced = sync.status.getState().isLive && store.getState().outbox.length === 0;
  if (!isSynced || selectTotalsChanges(store.getState()).length === 0) return;
  await store.commit((state) => ({
    label: 'Update quote totals',
    changes: selectTotalsChanges(state),
  }));
}
