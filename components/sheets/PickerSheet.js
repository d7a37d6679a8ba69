import { useMemo, useState } from 'react';
import { createSearchMatcher, normalizeText } from '../../utils/text';
import Card from '../Card';
import EmptyState from '../EmptyState';
import Icon from '../Icon';
import ListRow from '../ListRow';
import SearchField from '../forms/SearchField';
import Sheet from './Sheet';
import SheetList from './SheetList';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 7;

function SelectionMark({ isSelected, allowsMultiple }) {
  if (!allowsMultiple) return isSelected && <Icon name="checkmark" color="accent" />;
  return isSelected ? (
    <Icon name="checkmark-circle" size={24} color="accent" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="icon" />
  );
}

function SearchableOptions({ options, renderOption }) {
  const [query, setQuery] = useState('');
  const searchTexts = useMemo(
    () => options.map(({ label, subtitle }) => normalizeText(`${label} ${subtitle ?? ''}`)),
    [options],
  );
  const matchesQuery = createSearchMatcher(query);
  return (
    <>
      <SearchField placeholder="Search" value={query} onChangeText={setQuery} />
      <SheetList
        items={options.filter((_, index) => matchesQuery(searchTexts[index]))}
        renderRow={renderOption}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            tone="grey"
            title="No matches"
            message="Check the spelling, or try fewer words."
          />
        }
      />
    </>
  );
}

/**
 * Chooses from `options` (`{ id, label, subtitle, leading }`), with search when there are many.
 * `onSelect(option)` decides whether to close. `children` appear above the options.
 */
export default function PickerSheet({
  title,
  options,
  selectedIds = [],
  allowsMultiple = false,
  onSelect,
  onClose,
  children,
}) {
  const isLong = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const renderOption = (option) => {
    const isSelected = selectedIds.includes(option.id);
    return (
      <ListRow
        key={option.id}
        role="checkbox"
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.subtitle}
        leading={option.leading}
        isSelected={isSelected}
        trailing={<SelectionMark isSelected={isSelected} allowsMultiple={allowsMultiple} />}
        onPress={() => onSelect(option)}
      />
    );
  };
  return (
    <Sheet title={title} isTall={isLong} onClose={onClose}>
      {children}
      {isLong && <SearchableOptions options={options} renderOption={renderOption} />}
      {!isLong && options.length > 0 && <Card>{options.map(renderOption)}</Card>}
    </Sheet>
  );
}
