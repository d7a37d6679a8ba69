import ProjectGate from '../components/ProjectGate';
import TimeLog from '../features/time/components/TimeLog';

export default function TimeLogScreen({ route }) {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {(project) => <TimeLog project={project} />}
    </ProjectGate>
  );
}
