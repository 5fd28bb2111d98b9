import { getAdapter } from 'axios';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import type { Adapters } from './src/adapters/adapters';
import { createStoreBilling } from './src/adapters/billing/storeBilling';
import { systemClock } from './src/adapters/clock';
import { createAppleHealthReader } from './src/adapters/health/appleHealthReader';
import { createHealthConnectReader } from './src/adapters/health/healthConnectReader';
import { createAuthSessionIdentityProvider } from './src/adapters/identity/authSessionIdentityProvider';
import { registerNativeAppearance } from './src/adapters/nativeAppearance';
import { createNetInfoConnectivity } from './src/adapters/netInfoConnectivity';
import { notificationReminderScheduler } from './src/adapters/reminders/notificationReminderScheduler';
import { secureTokenStorage } from './src/adapters/secureTokenStorage';
import { App } from './src/App';
import { apiBaseUrl } from './src/config/apiBaseUrl';
import { createSessionManager } from './src/services/sessionManager';
import { registerBackgroundSync } from './src/services/sync/backgroundSync';

const adapters: Adapters = {
  apiBaseUrl,
  httpAdapter: getAdapter('xhr'),
  billing: createStoreBilling(),
  clock: systemClock,
  connectivity: createNetInfoConnectivity(),
  healthReader: Platform.OS === 'ios' ? createAppleHealthReader() : createHealthConnectReader(),
  identityProvider: createAuthSessionIdentityProvider(apiBaseUrl),
  reminderScheduler: notificationReminderScheduler,
  tokenStorage: secureTokenStorage,
};
const sessionManager = createSessionManager(adapters);

registerBackgroundSync(adapters, sessionManager);
registerNativeAppearance();
registerRootComponent(() => createElement(App, { adapters, sessionManager }));
