import QuickAction from '../../../components/QuickAction';
import { useAddPhotos } from '../hooks/useAddPhotos';

export default function PhotoQuickAction({ project }) {
  const { openCamera, sheet } = useAddPhotos(project);
  return (
    <>
      <QuickAction icon="camera-outline" label="Photo" onPress={openCamera} />
      {sheet}
    </>
  );
}
