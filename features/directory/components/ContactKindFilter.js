import ChipGroup from '../../../components/ChipGroup';

const KIND_OPTIONS = [
  { id: 'all', label: 'All' },
  { id: 'client', label: 'Clients' },
  { id: 'team', label: 'Team' },
];

export default function ContactKindFilter({ value, onChange }) {
  return <ChipGroup label="Show" options={KIND_OPTIONS} value={value} onChange={onChange} />;
}
