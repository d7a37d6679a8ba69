import ChecklistsScreen from '../../screens/ChecklistsScreen';
import FilesScreen from '../../screens/FilesScreen';
import MaterialsScreen from '../../screens/MaterialsScreen';
import PhotosScreen from '../../screens/PhotosScreen';
import PhotoViewerScreen from '../../screens/PhotoViewerScreen';
import TimeLogScreen from '../../screens/TimeLogScreen';

export const memberRoutes = {
  Checklists: ChecklistsScreen,
  Files: FilesScreen,
  Materials: MaterialsScreen,
  Photos: PhotosScreen,
  PhotoViewer: PhotoViewerScreen,
  TimeLog: TimeLogScreen,
};
