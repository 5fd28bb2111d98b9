import { describe, expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient.js';

const NONCE_DIGEST = 'ab'.repeat(32);

function requestAuthorization(provider, query = {}) {
  return createApiClient()
    .get(`/auth/${provider}/authorize`)
    .redirects(0)
    .query({ platform: 'ios', state: 'appState1', nonce: NONCE_DIGEST, ...query });
}

function postCallback(provider, form) {
  return createApiClient().post(`/auth/${provider}/callback`).redirects(0).type('form').send(form);
}

function parseLocation(response) {
  const [address, query] = response.headers.location.split('?');
  return { address, ...Object.fromEntries(new URLSearchParams(query)) };
}

describe('GET /auth/:provider/authorize', () => {
  it('redirects to Apple', async () => {
    expect(parseLocation(await requestAuthorization('apple'))).toEqual({
      address: 'https://appleid.apple.com/auth/authorize',
      client_id: 'dev-apple-client',
      redirect_uri: 'https://relay-five.example/auth/apple/callback',
      response_type: 'code id_token',
      response_mode: 'form_post',
      scope: 'email',
      state: 'ios.appState1',
      nonce: NONCE_DIGEST,
    });
  });

  it('redirects to Google', async () => {
    expect(parseLocation(await requestAuthorization('google', { platform: 'android' }))).toEqual({
      address: 'https://accounts.google.com/o/oauth2/v2/auth',
      client_id: 'dev-google-client',
      redirect_uri: 'https://relay-five.example/auth/google/callback',
      response_type: 'id_token',
      response_mode: 'form_post',
      scope: 'openid email',
      prompt: 'select_account',
      state: 'android.appState1',
      nonce: NONCE_DIGEST,
    });
  });

  it("ignores the request's client_id and redirect_uri", async () => {
    const query = { client_id: 'foreign', redirect_uri: 'https://foreign.example' };

    const response = await requestAuthorization('google', query);

    expect(response.headers.location).not.toContain('foreign');
  });

  it.each([
    ['params.provider', 'facebook', {}],
    ['query.platform', 'apple', { platform: 'web' }],
    ['query.nonce', 'apple', { nonce: 'not-a-digest' }],
    ['query.state', 'apple', { state: 'a.b' }],
  ])('returns 400 for an invalid %s', async (fieldPath, provider, query) => {
    const { body } = await requestAuthorization(provider, query).expect(400);

    expect(body.error.message).toContain(fieldPath);
  });
});

describe('POST /auth/:provider/callback', () => {
  it("redirects iOS to the app with only the token, the code and the app's state", async () => {
    const form = { state: 'ios.appState1', id_token: 'a.b.c', code: 'code1', user: '{"email":""}' };

    expect(parseLocation(await postCallback('apple', form))).toEqual({
      address: 'relayfive://sign-in',
      state: 'appState1',
      id_token: 'a.b.c',
      code: 'code1',
    });
  });

  it("gives Android a link that opens only the app's package", async () => {
    const { text } = await postCallback('google', {
      state: 'android.appState1',
      id_token: 'a.b.c',
    });

    expect(text).toContain(
      'href="intent://sign-in?state=appState1&amp;id_token=a.b.c' +
        '#Intent;scheme=relayfive;package=com.relayfive.app;end"',
    );
  });

  it('encodes markup and intent syntax in a relayed value', async () => {
    const { text } = await postCallback('google', {
      state: 'android.s',
      error: '"><b>#Intent;end',
    });

    expect(text).toContain('error=%22%3E%3Cb%3E%23Intent%3Bend#Intent;scheme=');
  });

  it.each([
    ['apple', 'user_cancelled_authorize'],
    ['google', 'access_denied'],
  ])('relays the cancellation of %s as access_denied', async (provider, error) => {
    const response = await postCallback(provider, { state: 'ios.appState1', error });

    expect(parseLocation(response).error).toBe('access_denied');
  });

  it.each(['ios', 'android'])('forbids caching of the response for %s', async (platform) => {
    const response = await postCallback('google', { state: `${platform}.s`, id_token: 'a.b.c' });

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('returns 400 for a state without a platform', async () => {
    const response = await postCallback('google', { state: 'appState1', id_token: 'a.b.c' });

    expect(response.status).toBe(400);
  });
});
