import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { createAuthSessionIdentityProvider } from './authSessionIdentityProvider';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

const { requestIdentity } = createAuthSessionIdentityProvider('https://relay-five.example');
const linkListeners = new Set();

function getAuthorizeUrl() {
  return new URL(openAuthSessionAsync.mock.lastCall[0]);
}

function buildReturnLink(parameters) {
  const state = getAuthorizeUrl().searchParams.get('state');
  return `relayfive://sign-in?${new URLSearchParams({ state, ...parameters })}`;
}

function mockBrowserReturn(parameters) {
  openAuthSessionAsync.mockImplementation(async () => ({
    type: 'success',
    url: buildReturnLink(parameters),
  }));
}

beforeEach(() => {
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
});

describe('requestIdentity', () => {
  it("opens the server's authorize route with the platform", async () => {
    mockBrowserReturn({ id_token: 'a.b.c' });

    await requestIdentity('google');

    const { pathname, searchParams } = getAuthorizeUrl();
    expect(pathname).toBe('/auth/google/authorize');
    expect(searchParams.get('platform')).toBe(Platform.OS);
  });

  it('returns the token and the code of the return link', async () => {
    mockBrowserReturn({ id_token: 'a.b.c', code: 'code1' });

    expect(await requestIdentity('apple')).toMatchObject({
      provider: 'apple',
      identityToken: 'a.b.c',
      authorizationCode: 'code1',
    });
  });

  it('gives the browser the SHA-256 digest of the nonce that it returns', async () => {
    mockBrowserReturn({ id_token: 'a.b.c' });

    const { nonce } = await requestIdentity('google');

    const expectedDigest = createHash('sha256').update(nonce).digest('hex');
    expect(getAuthorizeUrl().searchParams.get('nonce')).toBe(expectedDigest);
  });

  it('creates a new nonce for each sign-in', async () => {
    mockBrowserReturn({ id_token: 'a.b.c' });
    const first = await requestIdentity('google');

    const second = await requestIdentity('google');

    expect(second.nonce).not.toBe(first.nonce);
  });

  it.each(['cancel', 'dismiss'])('returns null when the browser reports %s', async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });

    expect(await requestIdentity('google')).toBeNull();
  });

  it("returns null after a cancellation on the provider's page", async () => {
    mockBrowserReturn({ error: 'access_denied' });

    expect(await requestIdentity('apple')).toBeNull();
  });

  it('uses a return link that arrives after the browser reports dismiss', async () => {
    openAuthSessionAsync.mockImplementation(async () => {
      const url = buildReturnLink({ id_token: 'a.b.c' });
      setTimeout(() => linkListeners.forEach((listener) => listener({ url })));
      return { type: 'dismiss' };
    });

    expect(await requestIdentity('google')).toMatchObject({ identityToken: 'a.b.c' });
  });

  it('removes its link listener when the browser cannot be opened', async () => {
    openAuthSessionAsync.mockRejectedValue(new Error('No matching browser activity found'));

    await expect(requestIdentity('google')).rejects.toThrow('No matching browser');

    expect(linkListeners.size).toBe(0);
  });

  it.each([
    ['state_mismatch', { id_token: 'a.b.c', state: 'anotherState' }],
    ['server_error', { error: 'server_error' }],
    ['has no id_token', {}],
  ])('rejects with "%s"', async (expectedMessage, parameters) => {
    mockBrowserReturn(parameters);

    await expect(requestIdentity('google')).rejects.toThrow(expectedMessage);
  });
});
