import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { RELEASE_ENVIRONMENT } from '../support/releaseEnvironment';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('../support/createMemoryStorage').createMemoryStorage(),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));
// Jest loads Firebase's Node build, which lacks the phone's persistence.
jest.mock('firebase/auth', () => {
  const nodeAuth = jest.requireActual('firebase/auth');
  return { ...nodeAuth, getReactNativePersistence: () => nodeAuth.inMemoryPersistence };
});

const LAUNCH_DURATION_MS = 1000;

test('with only the required variables, the release entry opens Sign in with no provider button', async () => {
  jest.useFakeTimers();
  Object.assign(process.env, RELEASE_ENVIRONMENT);
  require('../../index');
  const [Root] = registerRootComponent.mock.lastCall;

  render(<Root />);

  await act(() => jest.advanceTimersByTimeAsync(LAUNCH_DURATION_MS));

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Continue with/)).toBeNull();
});
