import './i18n';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Adapters } from './adapters/adapters';
import { ErrorState } from './components/common/ErrorState';
import { ScreenFrame } from './components/layout/ScreenFrame';
import { AdaptersContext, SessionManagerContext } from './hooks/appContexts';
import { SessionGate } from './navigation/SessionGate';
import type { SessionManager } from './services/sessionManager';
import { useIsDarkMode } from './theme';

interface AppProps {
  adapters: Adapters;
  /** Created by the entry point, because background sync uses it while no screen is mounted. */
  sessionManager: SessionManager;
}

function RootErrorFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScreenFrame>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </ScreenFrame>
  );
}

export function App({ adapters, sessionManager }: AppProps): ReactElement {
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
