import ProjectGate from '../components/ProjectGate';
import MaterialList from '../features/materials/components/MaterialList';

export default function MaterialsScreen({ route }) {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {(project) => <MaterialList project={project} />}
    </ProjectGate>
  );
}
