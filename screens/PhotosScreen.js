import ProjectGate from '../components/ProjectGate';
import PhotoGallery from '../features/photos/components/PhotoGallery';

export default function PhotosScreen({ route }) {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {(project) => <PhotoGallery project={project} />}
    </ProjectGate>
  );
}
