import { useMemo } from 'react';
import { selectProjectStage } from '../../../domain/projectProgress';
import {
  getDefaultDetails,
  getDisplayStatus,
  selectDraftLines,
  selectQuotes,
} from '../../../domain/quotes';
import { hasLateEdits } from '../../../domain/quoteSnapshot';
import { calculateQuoteBreakdown } from '../../../domain/quoteTotals';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useStableSelector } from '../../../hooks/useRecords';

/**
 * What the Quote segment shows for version `quoteId`, by default the newest. Before the first line
 * is saved there is no record: `quote` is undefined and the rest describes an empty draft.
 */
export function useQuoteView({ project, company, quoteId }) {
  const currentDate = useCurrentDate();
  const { canManage } = useProjectAccess(project);
  const isProjectQuoting = useStableSelector(
    (state) => selectProjectStage(state, project) === 'quoting',
  );
  const quotes = useStableSelector((state) => selectQuotes(state, project.id));
  const quote = quotes.find(({ id }) => id === quoteId) ?? quotes[0];
  const draftLines = useStableSelector((state) =>
    selectDraftLines(state, { id: quote?.id, projectId: project.id }),
  );

  const content = useMemo(() => {
    const details = quote?.sentSnapshot ?? quote ?? getDefaultDetails(company);
    const lines = quote?.sentSnapshot?.lines ?? draftLines;
    return {
      details,
      lines,
      totals: calculateQuoteBreakdown({ ...details, lines }),
      hasLateEdits: Boolean(quote) && hasLateEdits(quote, draftLines),
    };
  }, [quote, draftLines, company]);

  const status = quote ? getDisplayStatus(quote, quotes, currentDate) : 'draft';
  return {
    ...content,
    quote,
    quotes,
    status,
    currentDate,
    canManage,
    isEditable: canManage && status === 'draft',
    isProjectQuoting,
    // The book's prices are in the company's currency.
    usesPriceBook: content.details.currency === company.currency,
    target: { projectId: project.id, quoteId: quote?.id },
  };
}
