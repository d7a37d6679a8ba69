import { useWatch } from 'react-hook-form';
import ChipGroup from '../../../components/ChipGroup';
import { useUser } from '../../../hooks/useRecords';

const UNITS = {
  metric: {
    service: ['h', 'day', 'job', 'each', 'm²'],
    material: ['each', 'm', 'm²', 'L', 'box'],
  },
  imperial: {
    service: ['h', 'day', 'job', 'each', 'ft²'],
    material: ['each', 'ft', 'ft²', 'gal', 'box'],
  },
};

/** Chips that set the form's `unit`, chosen by its `kind` and the user's measurement system. */
export default function UnitSuggestions({ form }) {
  const system = useUser()?.units ?? 'metric';
  const [kind, unit] = useWatch({ control: form.control, name: ['kind', 'unit'] });
  return (
    <ChipGroup
      label="Common units"
      options={UNITS[system][kind].map((id) => ({ id, label: id }))}
      value={unit}
      onChange={(value) => form.setValue('unit', value, { shouldDirty: true })}
    />
  );
}
