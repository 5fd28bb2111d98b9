import { getAdapter } from 'axios';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { createSessionManager } from '../src/services/sessionManager';
import { logError } from '../src/utils/logError';
import { devDevice } from './devDevice';
import { devApiBaseUrl, synchronizeClock } from './devServerClient';
import { createFakeAdapters } from './fakes/fakeAdapters';
import { DevPanel } from './panel/DevPanel';

const adapters = createFakeAdapters(devDevice, {
  apiBaseUrl: devApiBaseUrl,
  httpAdapter: getAdapter('xhr'),
});
const sessionManager = createSessionManager(adapters);

async function restoreDevice(): Promise<void> {
  await devDevice.persist.rehydrate();
  await synchronizeClock().catch((error) => logError('synchronizeClock', error));
}

const deviceRestoration = restoreDevice();

function DevApp(): ReactElement {
  use(deviceRestoration);
  return (
    <SafeAreaProvider>
      <DevPanel sessionManager={sessionManager} />
      <App adapters={adapters} sessionManager={sessionManager} />
    </SafeAreaProvider>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
