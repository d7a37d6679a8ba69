import HandoverPhotosScreen from '../../screens/HandoverPhotosScreen';
import HandoverPreviewScreen from '../../screens/HandoverPreviewScreen';
import RecentlyDeletedScreen from '../../screens/RecentlyDeletedScreen';
import SignOffScreen from '../../screens/SignOffScreen';

export const ownerRoutes = {
  SignOff: SignOffScreen,
  HandoverPhotos: HandoverPhotosScreen,
  HandoverPreview: HandoverPreviewScreen,
  RecentlyDeleted: RecentlyDeletedScreen,
};
