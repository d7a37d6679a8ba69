import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { getDisplayStatus } from '../../../domain/quotes';
import { selectQuoteTotals } from '../../../domain/quoteSnapshot';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePriceFormatters } from '../../../hooks/usePriceFormatters';
import { useStableSelector } from '../../../hooks/useRecords';
import { joinCaption } from '../../../utils/text';
import QuoteStatusBadge from './QuoteStatusBadge';

function VersionRow({ quote, view, onSelect }) {
  const { formatDate } = useFormatters();
  const { currency, issueDate } = quote.sentSnapshot ?? quote;
  const { formatAmount } = usePriceFormatters(currency);
  const total = useStableSelector((state) => selectQuoteTotals(state, quote).total);
  const status = getDisplayStatus(quote, view.quotes, view.currentDate);
  return (
    <ListRow
      title={quote.number}
      subtitle={joinCaption(formatAmount(total), issueDate && `Sent ${formatDate(issueDate)}`)}
      trailing={<QuoteStatusBadge status={status} />}
      isSelected={quote.id === view.quote.id}
      onPress={() => onSelect(quote.id)}
    />
  );
}

export default function QuoteVersions({ view, onSelect }) {
  return (
    <Section title="Versions" detail={view.quotes.length}>
      <Card>
        {view.quotes.map((quote) => (
          <VersionRow key={quote.id} quote={quote} view={view} onSelect={onSelect} />
        ))}
      </Card>
    </Section>
  );
}
