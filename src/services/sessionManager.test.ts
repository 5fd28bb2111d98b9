import { buildErrorResponse } from '../../dev/inMemoryApi/inMemoryApi';
import { createTestEnvironment } from '../../test/support/testEnvironment';
import { fetchUser } from './api/accountApi';
import { createSessionManager } from './sessionManager';

/** Opens the stored session, with one item in its storage. */
async function restoreTestSession() {
  const { api, adapters } = createTestEnvironment();
  const sessionManager = createSessionManager(adapters);
  await sessionManager.restoreSession();
  const { userSession } = sessionManager.store.getState();
  await userSession.storage.setItem('item', 'value');
  return { api, sessionManager, userSession };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('signs out and erases the stored data when a request returns accountDeleted', async () => {
  const { api, sessionManager, userSession } = await restoreTestSession();
  api.interceptors.set('GET /me', () => buildErrorResponse(401, 'accountDeleted'));

  await expect(fetchUser(userSession.http)).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(0);

  expect(sessionManager.store.getState().status).toBe('signedOut');
  expect(await userSession.storage.getItem('item')).toBeNull();
});

it.each([
  ['gets no response', () => Promise.reject(new Error('Network Error'))],
  ['returns unauthenticated', () => buildErrorResponse(401, 'unauthenticated')],
])('keeps the stored data when DELETE /me %s', async (_description, interceptor) => {
  const { api, sessionManager, userSession } = await restoreTestSession();
  api.interceptors.set('DELETE /me', interceptor);

  await expect(sessionManager.deleteAccount(userSession)).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(0);

  expect(await userSession.storage.getItem('item')).toBe('value');
});
