import { act, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import App from '../../App';
import { connectToEmulators } from '../../dev/emulators';
import { createBackend } from '../../services/firebase/createBackend';
import { registerCleanup } from './cleanup';

/** Closes the App of `renderApp` and renders a new one, with a new Firebase app, on the same phone. */
export async function relaunchApp({ handles, services }) {
  const appName = handles.app.name;
  await act(async () => screen.unmount());
  await deleteApp(handles.app);
  // inMemoryPersistence keeps a user by app name for the process, as AsyncStorage does on a phone.
  // Assigned in place, so that the client's cleanup deletes the new app.
  Object.assign(handles, connectToEmulators({ persistence: inMemoryPersistence, appName }));
  const { unmount } = render(<App services={{ ...services, backend: createBackend(handles) }} />);
  registerCleanup(unmount);
}
