import { describe, expect, it } from 'vitest';
import { createApiClient, createTestUser } from '../support/apiClient.js';

describe('GET /me', () => {
  it('returns 401 without a session token', async () => {
    const response = await createApiClient().get('/me');

    expect(response.status).toBe(401);
  });

  it('returns no display name and no membership for a new user', async () => {
    const user = await createTestUser();

    const { body } = await user.api.get('/me');

    expect(body).toMatchObject({ displayName: null, membershipState: 'none' });
  });
});

describe('PUT /me', () => {
  it('stores the profile', async () => {
    const user = await createTestUser();
    const profile = { displayName: 'José', units: 'km', timeZone: 'Europe/Madrid' };

    await user.api.put('/me').send(profile);

    expect((await user.api.get('/me')).body).toMatchObject(profile);
  });
});
