import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import ErrorBoundary from './components/ErrorBoundary';
import RecoveryScreen from './components/RecoveryScreen';
import { ServicesContext } from './hooks/useServices';
import { SessionContext } from './hooks/useSession';
import SessionRoot from './navigation/SessionRoot';
import { createSession } from './services/session/createSession';

const FONT_FILES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

export default function App({ services }) {
  const [session] = useState(() => createSession(services));
  const { status, workspace } = useStore(session.state);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = (areFontsLoaded || Boolean(fontError)) && status !== 'loading';

  useEffect(() => {
    session.start();
    return () => {
      session.stop();
    };
  }, [session]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ServicesContext value={services}>
          <SessionContext value={session}>
            <ErrorBoundary onError={services.crashReporter.reportError}>
              {status === 'failed' ? (
                <RecoveryScreen onRetry={session.restart} />
              ) : (
                <SessionRoot key={workspace?.uid} workspace={workspace} />
              )}
            </ErrorBoundary>
          </SessionContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
