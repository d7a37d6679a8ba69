import { useNavigation } from '@react-navigation/native';
import { useIsProjectLoaded, useRecord } from '../hooks/useRecords';
import EmptyState from './EmptyState';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import ScrollContent from './ScrollContent';
import SkeletonRows from './SkeletonRows';

/** Renders `children(project)` once the project's records are loaded, or says that it is gone. */
export default function ProjectGate({ projectId, children }) {
  const navigation = useNavigation();
  const project = useRecord('projects', projectId);
  const isLoaded = useIsProjectLoaded(projectId);
  if (project && isLoaded) return children(project);
  return (
    <Screen header={<ScreenHeader title={project?.title ?? 'Project'} />}>
      <ScrollContent>
        {project ? (
          <SkeletonRows />
        ) : (
          <EmptyState
            icon="eye-off-outline"
            tone="grey"
            title="This project is no longer here"
            message="It was deleted, or you were taken off it."
            action={{
              label: 'Back to the map',
              onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
            }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
