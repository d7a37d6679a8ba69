import ProjectGate from '../components/ProjectGate';
import EditProjectForm from '../features/projects/components/EditProjectForm';
import NewProjectForm from '../features/projects/components/NewProjectForm';

export default function ProjectFormScreen({ navigation, route }) {
  const { projectId, coordinate } = route.params ?? {};
  const showOnMap = (id) => navigation.popTo('Tabs', { screen: 'Map', params: { projectId: id } });
  if (!projectId) return <NewProjectForm coordinate={coordinate} onCreated={showOnMap} />;
  return (
    <ProjectGate projectId={projectId}>
      {(project) => <EditProjectForm project={project} onSaved={navigation.goBack} />}
    </ProjectGate>
  );
}
