import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import SelectField from './SelectField';

/** A SelectField that opens the native picker at `date`. `mode` is 'date' or 'time'. */
export default function DateTimeField({ mode, date, onChange, ...props }) {
  const { DatePicker } = useServices().device;
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(selectedDate) {
    setIsOpen(false);
    onChange(selectedDate);
  }

  return (
    <>
      <SelectField
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <DatePicker
          title={props.label}
          mode={mode}
          value={date}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
