import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Firestore's own answers show whether the internet works, so NetInfo need not poll a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Each method returns its unsubscribe function. */
export const connectivity = {
  subscribeToConnection: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && listener(),
    );
    return () => subscription.remove();
  },
};
