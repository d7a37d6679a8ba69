import { useServices } from '../../hooks/useServices';
import Button from '../Button';
import Text from '../Text';
import Sheet from './Sheet';

const EXPLANATIONS = {
  camera: {
    icon: 'camera-outline',
    title: 'Camera access is off',
    message:
      'Setout uses the camera to photograph your jobs. Allow it in Settings, or choose a photo you already have.',
  },
  photos: {
    icon: 'images-outline',
    title: 'Photo access is off',
    message: 'Setout opens your photos only to add the ones you choose. Allow it in Settings.',
  },
  location: {
    icon: 'location-outline',
    title: 'Location is off',
    message:
      'Setout uses your location to show where you are and which jobs are nearest. Allow it in Settings. Everything else works without it.',
  },
};

/** Explains a denied `permission`: 'camera', 'photos' or 'location'. */
export default function PermissionSheet({ permission, onClose }) {
  const { links } = useServices().device;
  const { icon, title, message } = EXPLANATIONS[permission];

  function openSettings() {
    onClose();
    links.openSettings();
  }

  return (
    <Sheet title={title} icon={icon} tone="yellow" onClose={onClose}>
      <Text color="secondary">{message}</Text>
      <Button label="Open Settings" onPress={openSettings} />
    </Sheet>
  );
}
