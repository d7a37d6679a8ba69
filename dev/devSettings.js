import { createStore } from 'zustand/vanilla';

/** The switches of the dev menu. Tests create their own. */
export function createDevSettings() {
  return createStore(() => ({
    isOffline: false,
    // 'normal', 'slow', 'failing' or 'refusing'
    mediaMode: 'normal',
    // 'normal' or 'failing'
    geocoderMode: 'normal',
    // 'normal', 'pending', 'cancelled', 'failing' or 'unavailable'
    billingMode: 'normal',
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
