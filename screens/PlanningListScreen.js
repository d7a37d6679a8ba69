import ProjectGate from '../components/ProjectGate';
import { PLANNING_LISTS } from '../features/planning/components/planningLists';
import PlanningPage from '../features/planning/components/PlanningPage';

export default function PlanningListScreen({ route }) {
  const { projectId, collection, recordId } = route.params;
  const List = PLANNING_LISTS[collection];
  return (
    <ProjectGate projectId={projectId}>
      {(project) => <List project={project} Layout={PlanningPage} recordId={recordId} />}
    </ProjectGate>
  );
}
