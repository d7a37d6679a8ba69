import ProjectGate from '../components/ProjectGate';
import QuoteDetailsForm from '../features/quotes/components/QuoteDetailsForm';
import { useCompany } from '../hooks/useRecords';

export default function QuoteDetailsScreen({ route }) {
  const company = useCompany();
  return (
    <ProjectGate projectId={route.params.projectId}>
      {() => company && <QuoteDetailsForm target={route.params} company={company} />}
    </ProjectGate>
  );
}
