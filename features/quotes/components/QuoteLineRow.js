import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import Text from '../../../components/Text';
import { calculateLineTotal } from '../../../domain/quoteTotals';
import { useCommand } from '../../../hooks/useCommand';
import { useFontScale } from '../../../hooks/useFontScale';
import { usePriceFormatters } from '../../../hooks/usePriceFormatters';
import { moveLine } from '../services/lineCommands';

// Above this, an amount beside the description leaves it only a word or two a line.
const MAX_FONT_SCALE_FOR_COLUMNS = 1.3;

function MoveButtons({ line, isFirst, isLast }) {
  const move = useCommand(moveLine);
  return (
    <>
      <IconButton
        icon="arrow-up"
        label={`Move ${line.description} up`}
        color="accent"
        disabled={isFirst}
        onPress={() => move(line, -1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${line.description} down`}
        color="accent"
        disabled={isLast}
        onPress={() => move(line, 1)}
      />
    </>
  );
}

export default function QuoteLineRow({ line, currency, isReordering, isFirst, isLast, onPress }) {
  const { formatAmount, formatQuantity, formatUnitPrice } = usePriceFormatters(currency);
  const fontScale = useFontScale();
  const texts = {
    title: line.description,
    subtitle: `${formatQuantity(line)} × ${formatUnitPrice(line.unitPrice)}`,
  };
  if (isReordering) {
    const moveButtons = <MoveButtons line={line} isFirst={isFirst} isLast={isLast} />;
    return <ListRow {...texts} trailingControl={moveButtons} />;
  }
  const total = formatAmount(calculateLineTotal(line, currency));
  if (fontScale > MAX_FONT_SCALE_FOR_COLUMNS) {
    const subtitle = `${texts.subtitle} = ${total}`;
    return <ListRow {...texts} subtitle={subtitle} subtitleLineCount={0} onPress={onPress} />;
  }
  const amount = (
    <Text variant="action" color="title" isTabular>
      {total}
    </Text>
  );
  return <ListRow {...texts} trailing={amount} onPress={onPress} />;
}
