import ProjectGate from '../components/ProjectGate';
import SignOffForm from '../features/completion/components/SignOffForm';

export default function SignOffScreen({ route }) {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {(project) => <SignOffForm project={project} />}
    </ProjectGate>
  );
}
