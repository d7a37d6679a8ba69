import ProjectGate from '../components/ProjectGate';
import PriceBookPicker from '../features/quotes/components/PriceBookPicker';
import { useCompany } from '../hooks/useRecords';

export default function PriceBookPickerScreen({ route }) {
  const company = useCompany();
  return (
    <ProjectGate projectId={route.params.projectId}>
      {() => company && <PriceBookPicker target={route.params} currency={company.currency} />}
    </ProjectGate>
  );
}
