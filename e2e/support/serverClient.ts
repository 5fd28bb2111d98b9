import { randomUUID } from 'node:crypto';

/** Direct access to the dev server, to arrange what other runners and the passage of time do. */
export function createServerClient(request, baseUrl) {
  async function sendRequest(method, path, data, headers = {}) {
    const response = await request.fetch(baseUrl + path, {
      method,
      data,
      headers,
      failOnStatusCode: true,
    });
    return response.status() === 204 ? null : response.json();
  }

  /** A demo runner's identityToken is `demo-` and their name in lower case. */
  async function signIn(identityToken) {
    const { sessionToken } = await sendRequest('POST', '/auth/session', {
      provider: 'apple',
      identityToken,
      nonce: randomUUID(),
    });
    return {
      sendRequest: (method, path, data) =>
        sendRequest(method, path, data, { Authorization: `Bearer ${sessionToken}` }),
    };
  }

  async function createMember(displayName, identityToken = randomUUID()) {
    const member = await signIn(identityToken);
    await member.sendRequest('PUT', '/me', {
      displayName,
      units: 'mi',
      timeZone: 'America/New_York',
    });
    await member.sendRequest('PUT', '/me/health-access', { hasConsent: true, healthLinked: true });
    await member.sendRequest('PUT', '/me/entitlement', {
      store: 'google',
      purchaseToken: `active:${identityToken}`,
    });
    return member;
  }

  return {
    baseUrl,
    signIn,
    createMember,
    resetData: (scenario, now) => sendRequest('POST', '/dev/reset', { scenario, now }),
    /** The app reads the server's clock at launch, so reload the page afterwards. */
    advanceClock: (now) => sendRequest('POST', '/dev/clock', { now }),
  };
}
