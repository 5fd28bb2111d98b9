import './i18n';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Adapters } from './adapters/adapters';
import { ErrorState } from './components/common/ErrorState';
import { ScreenFrame } from './components/layout/ScreenFrame';
import { AdaptersContext, SessionManagerContext } from './hooks/contextHooks';
import { HideSplashScreen } from './navigation/HideSplashScreen';
import { SessionGate } from './navigation/SessionGate';
import type { SessionManager } from './services/sessionManager';
import { useIsDarkMode, usePalette } from './theme';

interface AppProps {
  adapters: Adapters;
  /** Created by the entry point, because background sync uses it while no screen is mounted. */
  sessionManager: SessionManager;
}

// At module scope, because the splash screen would hide before the first effect runs.
void preventAutoHideAsync();

function RootErrorFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <HideSplashScreen>
      <ScreenFrame>
        <ErrorState error={error} onRetry={resetErrorBoundary} />
      </ScreenFrame>
    </HideSplashScreen>
  );
}

export function App({ adapters, sessionManager }: AppProps): ReactElement {
  const { background } = usePalette();

  // The native root view shows between screens and behind the keyboard.
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style={useIsDarkMode() ? 'light' : 'dark'} />
        <ErrorBoundary FallbackComponent={RootErrorFallback}>
          <AdaptersContext value={adapters}>
            <SessionManagerContext value={sessionManager}>
              <SessionGate />
            </SessionManagerContext>
          </AdaptersContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
