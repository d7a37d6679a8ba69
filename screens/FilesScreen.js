import ProjectGate from '../components/ProjectGate';
import FileList from '../features/files/components/FileList';

export default function FilesScreen({ route }) {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {(project) => <FileList project={project} />}
    </ProjectGate>
  );
}
