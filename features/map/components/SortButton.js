import { useState } from 'react';
import PickerSheet from '../../../components/sheets/PickerSheet';
import TextButton from '../../../components/TextButton';

const ORDERS = [
  { id: 'nearest', label: 'Nearest first' },
  { id: 'due', label: 'Due soonest' },
  { id: 'newest', label: 'Newest first' },
];

export default function SortButton({ order, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = ORDERS.find(({ id }) => id === order);

  function handleSelect(option) {
    setIsOpen(false);
    onChange(option.id);
  }

  return (
    <>
      <TextButton label={label} aria-label={`Sort: ${label}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet
          title="Sort jobs"
          options={ORDERS}
          selectedIds={[order]}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
