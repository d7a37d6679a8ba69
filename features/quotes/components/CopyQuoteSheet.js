import { useMemo } from 'react';
import EmptyState from '../../../components/EmptyState';
import PickerSheet from '../../../components/sheets/PickerSheet';
import SkeletonRows from '../../../components/SkeletonRows';
import { selectTable } from '../../../domain/records/selectors';
import { useBusyCommand } from '../../../hooks/useBusyCommand';
import { usePriceFormatters } from '../../../hooks/usePriceFormatters';
import {
  useAreAllProjectsLoaded,
  useLoadedRecords,
  useStableSelector,
} from '../../../hooks/useRecords';
import { sortItems } from '../../../utils/collections';
import { joinCaption } from '../../../utils/text';
import { copyQuote } from '../services/draftCommands';

/** Fills the draft at `target` from any other quote in the same `currency`, newest first. */
export default function CopyQuoteSheet({ target, currency, onClose }) {
  const isLoaded = useAreAllProjectsLoaded();
  const quotes = useLoadedRecords('quotes');
  const projects = useStableSelector((state) => selectTable(state, 'projects'));
  const { formatAmount } = usePriceFormatters(currency);
  const [copy] = useBusyCommand(copyQuote);

  const options = useMemo(() => {
    const sources = quotes.filter(
      (quote) => quote.id !== target.quoteId && quote.currency === currency,
    );
    return sortItems(sources, (quote) => -quote.createdAt).map((quote) => ({
      id: quote.id,
      quote,
      label: projects[quote.projectId]?.title ?? quote.number,
      subtitle: joinCaption(
        quote.number,
        formatAmount(quote.total),
        projects[quote.projectId]?.clientName,
      ),
    }));
  }, [quotes, projects, target.quoteId, currency, formatAmount]);

  async function handleSelect({ quote }) {
    await copy(target, quote);
    onClose();
  }

  return (
    <PickerSheet
      // A sheet cannot change between its fitted and tall forms once open.
      key={isLoaded}
      title="Copy an earlier quote"
      options={isLoaded ? options : []}
      onSelect={handleSelect}
      onClose={onClose}
    >
      {!isLoaded && <SkeletonRows rowCount={3} />}
      {isLoaded && options.length === 0 && (
        <EmptyState
          icon="copy-outline"
          title="Nothing to copy yet"
          message={`Once you’ve quoted another job in ${currency}, you can start from it here.`}
        />
      )}
    </PickerSheet>
  );
}
