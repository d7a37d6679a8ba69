import ListRow from '../../../components/ListRow';
import { usePriceFormatters } from '../../../hooks/usePriceFormatters';

/** A price book item with its price per unit. Other props go to ListRow. */
export default function ItemRow({ item: { description, unit, unitPrice }, currency, ...props }) {
  const price = usePriceFormatters(currency).formatUnitPrice(unitPrice);
  return <ListRow title={description} subtitle={unit ? `${price} / ${unit}` : price} {...props} />;
}
