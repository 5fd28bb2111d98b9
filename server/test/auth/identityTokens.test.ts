import { addDays, addMinutes, addSeconds } from 'date-fns';
import { UnsecuredJWT } from 'jose';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { deleteExpiredAuthRecords } from '../../src/auth/authCleanup.js';
import { clock, dependencies, pool } from '../support/testServer.js';
import {
  buildClaims,
  buildSessionRequest,
  generateSigningKey,
  postSessionRequest,
  providerState,
  signingKeys,
  signInWithProvider,
  TOKEN_LIFETIME_SEC,
} from './mockProviders.js';

const INVALID_TOKEN_RESPONSE = { status: 401, body: { error: { code: 'invalidIdentityToken' } } };
const unpublishedKey = generateSigningKey();

describe.each(['apple', 'google'])('POST /auth/session with %s', (provider) => {
  it('creates a user from a valid token', async () => {
    const { body } = await signInWithProvider(provider);

    expect(body.user).toMatchObject({ authProvider: provider, email: 'runner@example.com' });
  });

  it('returns the same user for the same subject', async () => {
    const first = await signInWithProvider(provider);

    const second = await signInWithProvider(provider);

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('keeps the email when a later token has none', async () => {
    await signInWithProvider(provider);

    const { body } = await signInWithProvider(provider, { claims: { email: undefined } });

    expect(body.user.email).toBe('runner@example.com');
  });

  it.each([
    ['a wrong issuer', { iss: 'https://issuer.example' }],
    ['a wrong audience', { aud: 'another-client' }],
    ['a wrong nonce', { nonce: 'f'.repeat(64) }],
    ['no nonce', { nonce: undefined }],
    ['no subject', { sub: undefined }],
    ['no expiry', { exp: undefined }],
  ])('rejects a token with %s', async (_description, claims) => {
    expect(await signInWithProvider(provider, { claims })).toMatchObject(INVALID_TOKEN_RESPONSE);
  });

  it('rejects an expired token', async () => {
    const sessionRequest = await buildSessionRequest(provider);
    clock.setNow(addSeconds(clock.getNow(), TOKEN_LIFETIME_SEC + 60));

    expect(await postSessionRequest(sessionRequest)).toMatchObject(INVALID_TOKEN_RESPONSE);
  });

  it('rejects a signature that does not match the published key', async () => {
    const signingKey = { ...unpublishedKey, kid: signingKeys[provider].kid };

    expect(await signInWithProvider(provider, { signingKey })).toMatchObject(
      INVALID_TOKEN_RESPONSE,
    );
  });

  it('rejects an unknown key id', async () => {
    const response = await signInWithProvider(provider, { signingKey: unpublishedKey });

    expect(response).toMatchObject(INVALID_TOKEN_RESPONSE);
  });

  it('rejects an algorithm other than RS256', async () => {
    expect(await signInWithProvider(provider, { algorithm: 'PS256' })).toMatchObject(
      INVALID_TOKEN_RESPONSE,
    );
  });

  it('rejects an unsigned token', async () => {
    const identityToken = new UnsecuredJWT(buildClaims(provider, 'nonce')).encode();

    const response = await postSessionRequest({ provider, identityToken, nonce: 'nonce' });

    expect(response).toMatchObject(INVALID_TOKEN_RESPONSE);
  });

  it("rejects the token's own digest as the nonce", async () => {
    const sessionRequest = await buildSessionRequest(provider);
    const nonceDigest = buildClaims(provider, sessionRequest.nonce).nonce;

    const response = await postSessionRequest({ ...sessionRequest, nonce: nonceDigest });

    expect(response).toMatchObject(INVALID_TOKEN_RESPONSE);
  });

  it('accepts only one of two concurrent requests with the same token', async () => {
    const sessionRequest = await buildSessionRequest(provider);

    const responses = await Promise.all([sessionRequest, sessionRequest].map(postSessionRequest));

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 401]);
  });

  it('accepts a token signed with a key that was published after the last download', async () => {
    await signInWithProvider(provider);
    providerState.publishedKeys[provider] = [unpublishedKey];
    // jose downloads a key set at most once in 30 seconds, by the system clock.
    vi.setSystemTime(addMinutes(Date.now(), 1));
    onTestFinished(() => vi.useRealTimers());

    const response = await signInWithProvider(provider, { signingKey: unpublishedKey });

    expect(response.status).toBe(200);
  });

  it.each([
    ['drops the connection', (response) => response.destroy()],
    ['returns 500', (response) => response.sendStatus(500)],
    ['returns HTML', (response) => response.send('<html></html>')],
    ['returns JSON that is not a key set', (response) => response.json({})],
  ])('returns 503 when the key endpoint %s', async (_description, handleKeysRequest) => {
    providerState.handleKeysRequest = handleKeysRequest;

    const response = await signInWithProvider(provider);

    expect(response).toMatchObject({
      status: 503,
      body: { error: { code: 'serviceUnavailable' } },
    });
  });

  it('accepts the same token once the key endpoint has recovered', async () => {
    const sessionRequest = await buildSessionRequest(provider);
    providerState.handleKeysRequest = (response) => response.sendStatus(500);
    await postSessionRequest(sessionRequest).expect(503);
    providerState.handleKeysRequest = null;

    expect((await postSessionRequest(sessionRequest)).status).toBe(200);
  });
});

describe('POST /auth/session', () => {
  it("accepts Google's issuer without a scheme", async () => {
    const response = await signInWithProvider('google', { claims: { iss: 'accounts.google.com' } });

    expect(response.status).toBe(200);
  });

  it.each([
    'not JSON',
    'null',
    '{"alg":5}',
    '{"alg":"HS256"}',
    '{"alg":"RS256","kid":{}}',
    '{"alg":"RS256","crit":["unknown"]}',
  ])('rejects a token with the header %s', async (header) => {
    const identityToken = `${Buffer.from(header).toString('base64url')}.e30.c2lnbmF0dXJl`;

    const response = await postSessionRequest({
      provider: 'google',
      identityToken,
      nonce: 'nonce',
    });

    expect(response).toMatchObject(INVALID_TOKEN_RESPONSE);
  });

  it("rejects Google's token as an Apple sign-in", async () => {
    const sessionRequest = await buildSessionRequest('google');

    const response = await postSessionRequest({ ...sessionRequest, provider: 'apple' });

    expect(response).toMatchObject(INVALID_TOKEN_RESPONSE);
  });

  it('keeps the users of two providers separate when subject and email are equal', async () => {
    const apple = await signInWithProvider('apple');

    const google = await signInWithProvider('google');

    expect(google.body.user.id).not.toBe(apple.body.user.id);
  });
});

describe('deleteExpiredAuthRecords', () => {
  it('still rejects a replay within the clock tolerance after the expiry', async () => {
    const sessionRequest = await buildSessionRequest('google');
    await postSessionRequest(sessionRequest).expect(200);
    clock.setNow(addSeconds(clock.getNow(), TOKEN_LIFETIME_SEC + 10));

    await deleteExpiredAuthRecords(dependencies);

    const { body } = await postSessionRequest(sessionRequest);
    expect(body.error.message).toBe('nonce has already been used');
  });

  it('deletes the nonce of an expired token', async () => {
    await postSessionRequest(await buildSessionRequest('google')).expect(200);
    clock.setNow(addDays(clock.getNow(), 1));

    await deleteExpiredAuthRecords(dependencies);

    expect((await pool.query('SELECT FROM used_nonces')).rowCount).toBe(0);
  });
});
