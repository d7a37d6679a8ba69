import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { createPriceFormatters } from '../../../domain/createPriceFormatters';
import { getDisplayStatus } from '../../../domain/quotes';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinCaption } from '../../../utils/text';
import QuoteStatusBadge from './QuoteStatusBadge';

export default function QuoteVersions({ view, onSelect }) {
  const { quotes, currentDate } = view;
  const formatters = useFormatters();

  function renderVersion(quote) {
    const isSelected = quote.id === view.quote.id;
    const { currency, total, issueDate } = quote.sentSnapshot ?? quote;
    return (
      <ListRow
        key={quote.id}
        title={quote.number}
        subtitle={joinCaption(
          createPriceFormatters(formatters, currency).formatAmount(
            isSelected ? view.totals.total : total,
          ),
          issueDate && `Sent ${formatters.formatDate(issueDate)}`,
        )}
        trailing={<QuoteStatusBadge status={getDisplayStatus(quote, quotes, currentDate)} />}
        isSelected={isSelected}
        onPress={() => onSelect(quote.id)}
      />
    );
  }

  return (
    <Section title="Versions" detail={quotes.length}>
      <Card>{quotes.map(renderVersion)}</Card>
    </Section>
  );
}
