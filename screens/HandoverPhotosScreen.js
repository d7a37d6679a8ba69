import ProjectGate from '../components/ProjectGate';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import HandoverPhotoPicker from '../features/completion/components/HandoverPhotoPicker';

export default function HandoverPhotosScreen({ route }) {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {(project) => (
        <Screen header={<ScreenHeader title="Photos to include" />}>
          <HandoverPhotoPicker project={project} />
        </Screen>
      )}
    </ProjectGate>
  );
}
