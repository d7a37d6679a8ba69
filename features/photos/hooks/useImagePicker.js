import { useState } from 'react';
import MenuSheet from '../../../components/sheets/MenuSheet';
import PermissionSheet from '../../../components/sheets/PermissionSheet';
import { useBusyCommand } from '../../../hooks/useBusyCommand';
import { pickImages } from '../services/imagePicking';

/**
 * Gets images from the camera or the library, and calls `onPick({ uris })` unless there are none.
 * `target` is as in `pickImages`.
 * Render `sheet`: it is the menu that `chooseSource` opens, or a denied permission's explanation.
 */
export function useImagePicker({ title, allowsMultiple = false, target, onPick }) {
  const [pick] = useBusyCommand(pickImages);
  const [isChoosing, setIsChoosing] = useState(false);
  const [deniedPermission, setDeniedPermission] = useState(null);

  async function openSource(source) {
    const { value: result } = await pick({ source, allowsMultiple, target });
    if (result?.deniedPermission) setDeniedPermission(result.deniedPermission);
    if (result?.uris.length > 0) await onPick(result);
  }

  const openCamera = () => openSource('camera');
  const openLibrary = () => openSource('library');
  const actions = [
    { label: 'Take a photo', icon: 'camera-outline', onPress: openCamera },
    { label: 'Choose from library', icon: 'images-outline', onPress: openLibrary },
  ];
  const sheet = (
    <>
      {isChoosing && (
        <MenuSheet title={title} actions={actions} onClose={() => setIsChoosing(false)} />
      )}
      {deniedPermission && (
        <PermissionSheet permission={deniedPermission} onClose={() => setDeniedPermission(null)} />
      )}
    </>
  );
  return { chooseSource: () => setIsChoosing(true), openCamera, openLibrary, sheet };
}
