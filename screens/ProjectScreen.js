import ProjectGate from '../components/ProjectGate';
import ProjectDashboard from '../features/dashboard/components/ProjectDashboard';

export default function ProjectScreen({ route, navigation }) {
  const { projectId, segment } = route.params;
  return (
    <ProjectGate projectId={projectId}>
      {(project) => (
        <ProjectDashboard
          project={project}
          segmentId={segment}
          onSegmentChange={(id) => navigation.setParams({ segment: id })}
        />
      )}
    </ProjectGate>
  );
}
