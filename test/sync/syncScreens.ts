import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { createTestEnvironment } from '../testEnvironment';

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Resolves when the initial sync has ended and the query cache has been stored. */
export async function renderSyncedApp(environment = createTestEnvironment()) {
  const app = renderApp(environment);
  await screen.findByText('761.1');
  await advanceTime(2000);
  return app;
}
