import { createStore } from 'zustand/vanilla';

/** The modes of each fake, by setting name. */
export const FAKE_MODES = {
  mediaMode: ['normal', 'slow', 'failing', 'refusing'],
  geocoderMode: ['normal', 'failing'],
  billingMode: ['normal', 'pending', 'cancelled', 'failing', 'unavailable'],
  communityMode: ['normal', 'slow', 'failing', 'empty'],
};

/** The switches of the dev menu. Tests create their own. */
export function createDevSettings() {
  return createStore(() => ({
    isOffline: false,
    mediaMode: 'normal',
    geocoderMode: 'normal',
    billingMode: 'normal',
    communityMode: 'normal',
  }));
}

/** Wraps `connectivity` so that the offline switch acts like airplane mode. */
export function withOfflineSwitch(connectivity, settings) {
  function subscribeToConnection(listener) {
    let isConnected = true;
    const notify = () => listener(isConnected && !settings.getState().isOffline);
    const unsubscribeFromSettings = settings.subscribe(notify);
    const unsubscribeFromDevice = connectivity.subscribeToConnection((value) => {
      isConnected = value;
      notify();
    });
    return () => {
      unsubscribeFromSettings();
      unsubscribeFromDevice();
    };
  }
  return { ...connectivity, subscribeToConnection };
}
