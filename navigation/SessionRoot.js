import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import ToastProvider from '../components/ToastProvider';
import { COLORS } from '../constants/colors';
import { WorkspaceContext } from '../hooks/useSession';
import RouteStack from './RouteStack';
import { signedOutRoutes } from './routes/accountRoutes';
import SignedInStack from './SignedInStack';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.page, primary: COLORS.accent },
};
const DOCUMENT_TITLE = { formatter: () => 'Setout' };

// Requests report their own connection errors, and some queries only read local files.
const QUERY_OPTIONS = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always' },
};

/** Everything that belongs to one user. It is remounted, caches included, when the user changes. */
export default function SessionRoot({ workspace }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_OPTIONS }));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer theme={THEME} documentTitle={DOCUMENT_TITLE}>
          <ToastProvider>
            <BottomSheetModalProvider>
              {workspace ? <SignedInStack /> : <RouteStack routes={signedOutRoutes} />}
            </BottomSheetModalProvider>
          </ToastProvider>
        </NavigationContainer>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
