import ProjectGate from '../components/ProjectGate';
import FloorplanPage from '../features/floorplans/components/FloorplanPage';

export default function FloorplanScreen({ route }) {
  const { projectId, floorplanId } = route.params;
  return (
    <ProjectGate projectId={projectId}>
      {(project) => <FloorplanPage project={project} floorplanId={floorplanId} />}
    </ProjectGate>
  );
}
