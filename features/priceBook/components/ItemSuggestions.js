import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { suggestItems } from '../../../domain/priceBook';
import { useRecords } from '../../../hooks/useRecords';
import ItemRow from './ItemRow';

/** Price book items that match the form's `description` and `kind`, while the user types. */
export default function ItemSuggestions({ form, currency, onSelect }) {
  const items = useRecords('priceBookItems');
  const [kind, query] = useWatch({ control: form.control, name: ['kind', 'description'] });
  const [settledQuery, setSettledQuery] = useState(query);
  const isTyping = query.trim() !== '' && query !== settledQuery;
  const suggestions = isTyping ? suggestItems(items, { kind, query }) : [];
  if (suggestions.length === 0) return null;

  function handleSelect(item) {
    setSettledQuery(item.description);
    onSelect(item);
  }

  return (
    <Card>
      {suggestions.map((item) => (
        <ItemRow
          key={item.id}
          item={item}
          currency={currency}
          leading={<Icon name="pricetag-outline" color="accent" />}
          onPress={() => handleSelect(item)}
        />
      ))}
    </Card>
  );
}
