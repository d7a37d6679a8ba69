import ProjectGate from '../components/ProjectGate';
import PhotoViewer from '../features/photos/components/PhotoViewer';

export default function PhotoViewerScreen({ route }) {
  const { projectId, photoId } = route.params;
  return (
    <ProjectGate projectId={projectId}>
      {(project) => <PhotoViewer project={project} initialPhotoId={photoId} />}
    </ProjectGate>
  );
}
