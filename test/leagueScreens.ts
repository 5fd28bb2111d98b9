import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../dev/inMemoryApi/inMemoryApi';
import { buildHome, buildUser } from '../dev/inMemoryApi/seedData';
import { renderApp } from './renderApp';
import { createTestEnvironment } from './testEnvironment';

export async function pressByLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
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
