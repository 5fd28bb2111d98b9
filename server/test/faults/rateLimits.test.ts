import { addSeconds } from 'date-fns';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { devSettings } from '../../dev/devSettings.js';
import { createApiClient, createTestUser } from '../support/apiClient.js';
import { configureApp } from '../support/testServer.js';

/** One request a minute, behind one proxy. */
function enableRateLimits() {
  const rateLimits = { perUser: 1, signInPerAddress: 1 };
  configureApp({ settings: { ...devSettings, rateLimits, trustedProxyCount: 1 } });
}

function signInThroughProxy(forwardedFor) {
  return createApiClient()
    .post('/auth/session')
    .set('X-Forwarded-For', forwardedFor)
    .send({ provider: 'google', identityToken: 'token', nonce: 'nonce' });
}

describe('the limit per user', () => {
  async function createUserAtLimit() {
    const user = await createTestUser({ identityToken: 'limited-user' });
    enableRateLimits();
    await user.api.get('/me').expect(200);
    return user;
  }

  it('returns 429 and states the limit', async () => {
    const user = await createUserAtLimit();

    const { body } = await user.api.get('/me').expect(429);

    expect(body.error).toMatchObject({
      code: 'rateLimited',
      message: 'The limit is 1 requests per minute',
    });
  });

  it('accepts the user again after Retry-After', async () => {
    const user = await createUserAtLimit();
    const { headers } = await user.api.get('/me').expect(429);

    vi.setSystemTime(addSeconds(Date.now(), Number(headers['retry-after'])));
    onTestFinished(() => vi.useRealTimers());

    expect((await user.api.get('/me')).status).toBe(200);
  });

  it('is shared by the sessions of one user', async () => {
    await createUserAtLimit();

    const secondDevice = await createTestUser({ identityToken: 'limited-user' });

    expect((await secondDevice.api.get('/me')).status).toBe(429);
  });

  it('does not affect another user at the same address', async () => {
    await createUserAtLimit();

    const otherUser = await createTestUser();

    expect((await otherUser.api.get('/me')).status).toBe(200);
  });
});

describe('the sign-in limit per address', () => {
  it.each([
    [429, 'the same address', '203.0.113.1', '203.0.113.1'],
    [200, 'another address behind the same proxy', '203.0.113.1', '203.0.113.2'],
    [429, 'an address that the client prepended', '203.0.113.1', '198.51.100.7, 203.0.113.1'],
    [429, 'another address of the same IPv6 subnet', '2001:db8::1', '2001:db8::2'],
  ])('returns %i for %s', async (expectedStatus, _description, firstHeader, secondHeader) => {
    enableRateLimits();
    await signInThroughProxy(firstHeader).expect(200);

    const response = await signInThroughProxy(secondHeader);

    expect(response.status).toBe(expectedStatus);
  });

  it('does not prevent signing out', async () => {
    enableRateLimits();
    const user = await createTestUser();

    expect((await user.api.delete('/auth/session')).status).toBe(204);
  });
});
