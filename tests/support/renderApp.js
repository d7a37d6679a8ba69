import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { registerCleanup } from './cleanup';
import { createTestDevice } from './device/createTestDevice';
import { createEmulatorClient } from './emulatorClient';

/** Renders the whole App against the emulators. With `account`, resolves once the tabs show. */
export async function renderApp({ account, device = createTestDevice(), ...options } = {}) {
  const client = await createEmulatorClient({ account, device, ...options });
  const { unmount } = render(<App services={client.services} />);
  registerCleanup(unmount);
  await (account
    ? screen.findByRole('tab', { name: 'Map' })
    : screen.findByRole('button', { name: 'Sign in' }));
  return { ...client, device };
}
