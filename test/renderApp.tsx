import { render } from '@testing-library/react-native';
import { App } from '../src/App';
import { createSessionManager } from '../src/services/sessionManager';
import { createTestEnvironment } from './testEnvironment';

// Fake timers keep the app's long timers (cache expiry, sync retries) from outliving a test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Launches the whole app. Unmounting and rendering the same environment again is a restart. */
export function renderApp(environment = createTestEnvironment()) {
  const sessionManager = createSessionManager(environment.adapters);
  render(<App adapters={environment.adapters} sessionManager={sessionManager} />);
  return { ...environment, sessionManager };
}
