import ProjectGate from '../components/ProjectGate';
import ChecklistList from '../features/checklists/components/ChecklistList';

export default function ChecklistsScreen({ route }) {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {(project) => <ChecklistList project={project} />}
    </ProjectGate>
  );
}
