import Card from '../../../components/Card';
import ChipGroup from '../../../components/ChipGroup';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { useCommand } from '../../../hooks/useCommand';
import { useUser } from '../../../hooks/useRecords';
import { setUnits } from '../services/settingsCommands';

const UNIT_OPTIONS = [
  { id: 'metric', label: 'Metric' },
  { id: 'imperial', label: 'Imperial' },
];
const UNIT_HINTS = {
  metric: 'Calculators work in metres, millimetres and litres.',
  imperial: 'Calculators work in feet, inches and gallons.',
};

export default function UnitsSection() {
  const units = useUser()?.units;
  const changeUnits = useCommand(setUnits);
  return (
    <Section title="Units">
      <Card isPadded>
        <ChipGroup label="Units" options={UNIT_OPTIONS} value={units} onChange={changeUnits} />
        <Text variant="caption">{UNIT_HINTS[units]}</Text>
      </Card>
    </Section>
  );
}
