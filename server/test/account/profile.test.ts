import { describe, expect, it } from 'vitest';
import { createTestUser } from '../support/apiClient.js';
import { clock, DEFAULT_NOW } from '../support/testServer.js';

describe('GET /me', () => {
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

  it('stores the normalized name and time zone', async () => {
    const user = await createTestUser();

    const { body } = await user.api
      .put('/me')
      .send({ displayName: "  Jose\u0301   O'Neil ", units: 'km', timeZone: ' asia/kolkata' });

    expect(body).toMatchObject({ displayName: "José O'Neil", timeZone: 'Asia/Kolkata' });
  });

  it.each([
    ['displayNameTooShort', { displayName: ' A ' }],
    ['displayNameTooLong', { displayName: 'a'.repeat(25) }],
    ['displayNameInvalidCharacter', { displayName: 'Ann\u202E' }],
    ['unknownTimeZone', { timeZone: 'Mars/Olympus' }],
  ])('returns 400 with the code %s', async (expectedCode, invalidFields) => {
    const user = await createTestUser();

    const response = await user.api
      .put('/me')
      .send({ displayName: 'Ann', units: 'mi', timeZone: 'UTC', ...invalidFields });

    expect(response).toMatchObject({ status: 400, body: { error: { code: expectedCode } } });
  });
});

describe('PUT /me/health-access', () => {
  async function saveConsent(user, hasConsent) {
    const { body } = await user.api
      .put('/me/health-access')
      .send({ hasConsent, healthLinked: hasConsent });
    return body;
  }

  it('keeps the time of the first consent', async () => {
    const user = await createTestUser();
    await saveConsent(user, true);
    clock.setNow('2027-01-09T12:00:00Z');

    const { healthConsentAt } = await saveConsent(user, true);

    expect(new Date(healthConsentAt)).toEqual(new Date(DEFAULT_NOW));
  });

  it('clears the time when consent is withdrawn', async () => {
    const user = await createTestUser();
    await saveConsent(user, true);

    const { healthConsentAt } = await saveConsent(user, false);

    expect(healthConsentAt).toBeNull();
  });

  it.each([true, false])('keeps a consent of %s when hasConsent is omitted', async (hasConsent) => {
    const user = await createTestUser();
    const { healthConsentAt } = await saveConsent(user, hasConsent);

    const { body } = await user.api.put('/me/health-access').send({ healthLinked: !hasConsent });

    expect(body).toMatchObject({ healthConsentAt, healthLinked: !hasConsent });
  });
});
