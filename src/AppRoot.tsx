import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { ToastHost } from './components/app/ToastHost';
import { RootNavigator, type RootNavigatorProps } from './navigation/RootNavigator';
import { useSignInLink } from './navigation/useSignInLink';
import { FirstSyncScreen } from './screens/signIn/FirstSyncScreen';
import { SignInScreen } from './screens/signIn/SignInScreen';
import { AppStoresProvider } from './stores/AppStoresContext';
import type { AppStores } from './stores/createAppStores';
import { useSession } from './stores/useSession';
import { useSyncStatus } from './stores/useSyncStatus';
import { layoutStyles } from './styles/layoutStyles';

type Props = RootNavigatorProps & { stores: AppStores; signInAccessory?: ReactNode };

export function AppRoot({ stores, ...contentProps }: Props): ReactElement {
  return (
    <GestureHandlerRootView style={layoutStyles.fill}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppStoresProvider stores={stores}>
            <StatusBar style="dark" />
            <ErrorBoundary onError={stores.reportError}>
              <SessionContent {...contentProps} />
              <ToastHost />
            </ErrorBoundary>
          </AppStoresProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function SessionContent({ signInAccessory, navigationRef }: Omit<Props, 'stores'>): ReactElement | null {
  const { status } = useSession();
  const { hasSynced } = useSyncStatus();
  const signInLink = useSignInLink();

  useEffect(() => {
    if (status !== 'restoring') SplashScreen.hide();
  }, [status]);

  if (status === 'restoring') return null;
  if (status === 'signedOut') return <SignInScreen signInLink={signInLink} accessory={signInAccessory} />;
  return hasSynced ? <RootNavigator navigationRef={navigationRef} /> : <FirstSyncScreen />;
}
