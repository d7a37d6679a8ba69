import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Makes Android's Back button call `onBack` while `isEnabled`. The latest subscriber wins. */
export function useAndroidBack(onBack, isEnabled = true) {
  const { backButton } = useServices().device;
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isEnabled ? backButton.subscribe(() => handleBack()) : undefined),
    [backButton, isEnabled],
  );
}
