import EmptyState from '../components/EmptyState';
import ProjectGate from '../components/ProjectGate';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import QuotePreview from '../features/quotes/components/QuotePreview';
import { useRecord } from '../hooks/useRecords';

export default function QuotePreviewScreen({ route, navigation }) {
  const { projectId, quoteId } = route.params;
  const quote = useRecord('quotes', quoteId, projectId);
  return (
    <ProjectGate projectId={projectId}>
      {(project) =>
        quote ? (
          <QuotePreview project={project} quote={quote} />
        ) : (
          <Screen header={<ScreenHeader title="Quote" />}>
            <EmptyState
              icon="eye-off-outline"
              tone="grey"
              title="This draft has been deleted"
              action={{ label: 'Back to the project', onPress: () => navigation.goBack() }}
            />
          </Screen>
        )
      }
    </ProjectGate>
  );
}
