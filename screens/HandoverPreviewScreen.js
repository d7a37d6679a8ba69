import ProjectGate from '../components/ProjectGate';
import HandoverPreview from '../features/completion/components/HandoverPreview';

export default function HandoverPreviewScreen({ route }) {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {(project) => <HandoverPreview project={project} />}
    </ProjectGate>
  );
}
