import { render, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../dev/inMemoryApi/inMemoryApi';
import { buildHome, buildUser } from '../../dev/inMemoryApi/seedData';
import { App } from '../../src/App';
import { createSessionManager } from '../../src/services/sessionManager';
import { advanceTime } from './screenActions';
import { createTestEnvironment } from './testEnvironment';

/** Longer than the persister's throttle interval. */
export const CACHE_SAVE_DELAY_MS = 2000;

// Fake timers keep the app's long timers (cache expiry, sync retries) from outliving a test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

export function renderApp(environment = createTestEnvironment()) {
  const sessionManager = createSessionManager(environment.adapters);
  render(<App adapters={environment.adapters} sessionManager={sessionManager} />);
  return { ...environment, sessionManager };
}

export function restartApp(environment) {
  screen.unmount();
  return renderApp(environment);
}

/** Resolves when the initial sync has ended and the query cache has been stored. */
export async function renderSyncedApp(environment = createTestEnvironment()) {
  const app = renderApp(environment);
  await screen.findByText('761.1');
  await advanceTime(CACHE_SAVE_DELAY_MS);
  return app;
}

/** Launches the app and waits until Home has loaded. */
export async function renderHome(homeOverrides = {}, userOverrides = {}) {
  const apiState = { home: buildHome(homeOverrides), user: buildUser(userOverrides) };
  const app = renderApp(createTestEnvironment({ apiState }));
  await screen.findByText('How scoring works');
  return app;
}

function renderAppWithInterceptor(route, interceptor) {
  const environment = createTestEnvironment();
  environment.api.interceptors.set(route, interceptor);
  return renderApp(environment);
}

export function renderAppWithPendingRoute(route) {
  return renderAppWithInterceptor(route, () => new Promise(() => {}));
}

/** The error is not transient, so only the retry button repeats the request. */
export function renderAppWithFailingRoute(route) {
  return renderAppWithInterceptor(route, () => buildErrorResponse(400, 'invalidRequest'));
}
