import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ToastProvider from '../../components/ToastProvider';
import { ServicesContext } from '../../hooks/useServices';
import { WorkspaceContext } from '../../hooks/useSession';
import RouteStack from '../../navigation/RouteStack';
import { createLocalWorkspace } from './createLocalWorkspace';
import { createTestDevice } from './device/createTestDevice';

// Captured before any test installs fake timers.
const { setTimeout: setRealTimeout } = globalThis;
const waitForFrame = () => new Promise((resolve) => setRealTimeout(resolve));

export function createComponentWorkspace(options) {
  return createLocalWorkspace({ device: createTestDevice(), ...options });
}

/** Renders `element` as the first screen of a stack that also has `routes`. */
export async function renderWithWorkspace(element, workspace, routes = {}) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  });
  render(
    <SafeAreaProvider>
      <ServicesContext value={workspace.services}>
        <WorkspaceContext value={workspace}>
          <QueryClientProvider client={queryClient}>
            <NavigationContainer>
              <ToastProvider>
                <RouteStack routes={{ Subject: () => element, ...routes }} />
              </ToastProvider>
            </NavigationContainer>
          </QueryClientProvider>
        </WorkspaceContext>
      </ServicesContext>
    </SafeAreaProvider>,
  );
  // The stack opens its first screen two frames after mounting.
  await act(() => waitForFrame().then(waitForFrame));
}
