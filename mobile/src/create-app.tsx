import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CACHE_STORAGE_KEY } from './api/cache-persistence';
import { GestureRoot } from './components/GestureRoot';
import { ToastHost } from './components/ui/ToastHost';
import { SignInScreen } from './screens/sign-in/SignInScreen';
import { type AppServices, setAppServices } from './services/app-services';
import { deleteLocalFiles } from './services/files/local-files';
import { SignedInApp } from './SignedInApp';
import { useAuthStore } from './stores/auth-store';
import { useDraftsStore } from './stores/drafts-store';
import { usePreferencesStore } from './stores/preferences-store';
import { AppThemeProvider } from './theme/AppThemeProvider';

/** A font or a stored value that fails to load leaves its default in place. */
async function loadResources(): Promise<void> {
  await Promise.allSettled([
    loadAsync({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold }),
    Ionicons.loadFont(),
    ...[useAuthStore, useDraftsStore, usePreferencesStore].map(async (store) =>
      store.persist.rehydrate(),
    ),
  ]);
}

function SignInGate(): ReactElement {
  const credentials = useAuthStore((state) => state.credentials);
  useEffect(() => {
    if (credentials) return;
    void AsyncStorage.removeItem(CACHE_STORAGE_KEY);
    deleteLocalFiles();
  }, [credentials]);
  return credentials ? (
    <SignedInApp key={credentials.token} credentials={credentials} />
  ) : (
    <SignInScreen />
  );
}

function App(): ReactElement | null {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void loadResources().then(() => {
      setIsReady(true);
      hideSplashScreen();
    });
  }, []);
  if (!isReady) return null;

  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppThemeProvider>
          <StatusBar style="light" />
          <SignInGate />
          <ToastHost />
        </AppThemeProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

/** Returns the root component, wired to the services that the entry point supplies. */
export function createApp(services: AppServices): ComponentType {
  setAppServices(services);
  void preventAutoHideAsync();
  return App;
}
