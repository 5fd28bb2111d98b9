// Importing this module makes the test server use the real purchase verifier against loopback
// mocks of both stores. The mocks verify the server's credentials as the stores do.
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import express from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createStorePurchaseVerifier } from '../../src/membership/storePurchaseVerifier.js';
import { clock, configureApp } from '../support/testServer.js';

export const APPLICATION_ID = 'com.relayfive.app';
const ISSUER_ID = 'issuer-id';
const KEY_ID = 'key-id';
const SERVICE_ACCOUNT_EMAIL = 'billing@example.test';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
const ACCESS_TOKEN_LIFETIME_SEC = 3599;

const appleApiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const applePayloadKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const serviceAccountKey = generateKeyPairSync('rsa', { modulusLength: 2048 });

const app = express();
const httpServer = createServer(app);
const getBaseUrl = () => `http://127.0.0.1:${httpServer.address().port}`;

export let stores;

/** Returns the verified token, or null. */
function verifyJwt(jwt, { publicKey }, options) {
  return jwtVerify(jwt, publicKey, {
    ...options,
    requiredClaims: ['iat', 'exp'],
    currentDate: clock.getNow(),
  }).catch(() => null);
}

const getBearerToken = (request) => request.headers.authorization.replace('Bearer ', '');

const signApplePayload = (payload) =>
  new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(applePayloadKey.privateKey);

export function sendGoogleError(response, code) {
  response.status(code).json({ error: { code, message: 'Mock error' } });
}

app.use((request, response, next) => {
  stores.requestPaths.push(request.path);
  return stores.interceptRequest(request, response, next);
});

app.get('/:environment/inApps/v1/subscriptions/:transactionId', async (request, response) => {
  const token = await verifyJwt(getBearerToken(request), appleApiKey, {
    algorithms: ['ES256'],
    typ: 'JWT',
    issuer: ISSUER_ID,
    audience: 'appstoreconnect-v1',
  });
  if (token?.payload.bid !== APPLICATION_ID || token.protectedHeader.kid !== KEY_ID) {
    return response.status(401).end();
  }
  const subscription = stores.appleSubscriptions.find(
    ({ environment, transactionIds }) =>
      environment === request.params.environment &&
      transactionIds.includes(request.params.transactionId),
  );
  if (!subscription) {
    return response.status(404).json({ errorCode: 4040010 });
  }
  const lastTransaction = {
    status: subscription.status,
    originalTransactionId: subscription.transactionIds[0],
    signedTransactionInfo: await signApplePayload(subscription.transaction),
    signedRenewalInfo: await signApplePayload(subscription.renewal),
  };
  response.json({ data: [{ lastTransactions: [lastTransaction] }] });
});

app.post('/token', express.urlencoded(), async (request, response) => {
  const assertion = await verifyJwt(request.body.assertion, serviceAccountKey, {
    algorithms: ['RS256'],
    issuer: SERVICE_ACCOUNT_EMAIL,
    audience: `${getBaseUrl()}/token`,
  });
  if (
    assertion?.payload.scope !== 'https://www.googleapis.com/auth/androidpublisher' ||
    request.body.grant_type !== 'urn:ietf:params:oauth:grant-type:jwt-bearer'
  ) {
    return response.status(400).json({ error: 'invalid_grant' });
  }
  const accessToken = randomUUID();
  const expiresAtMs = clock.getNow().getTime() + ACCESS_TOKEN_LIFETIME_SEC * 1000;
  stores.expiryMsByAccessToken.set(accessToken, expiresAtMs);
  response.json({ access_token: accessToken, expires_in: ACCESS_TOKEN_LIFETIME_SEC });
});

app.use(PURCHASES_PATH, (request, response, next) => {
  const expiresAtMs = stores.expiryMsByAccessToken.get(getBearerToken(request));
  return expiresAtMs > clock.getNow().getTime() ? next() : sendGoogleError(response, 401);
});

app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
  const subscription = stores.googleSubscriptionsByToken.get(request.params.token);
  return subscription ? response.json(subscription) : sendGoogleError(response, 404);
});

app.post(
  `${PURCHASES_PATH}/subscriptions/relay_five_monthly/tokens/:token\\:acknowledge`,
  (request, response) => {
    const subscription = stores.googleSubscriptionsByToken.get(request.params.token);
    subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    response.status(204).end();
  },
);

export function configureStoreVerifier({ timeoutMs = 30_000, ...dependencyOverrides } = {}) {
  const baseUrl = getBaseUrl();
  const purchaseVerifier = createStorePurchaseVerifier({
    applicationId: APPLICATION_ID,
    apple: { issuerId: ISSUER_ID, keyId: KEY_ID, privateKey: appleApiKey.privateKey },
    google: {
      serviceAccountEmail: SERVICE_ACCOUNT_EMAIL,
      privateKey: serviceAccountKey.privateKey,
    },
    clock,
    timeoutMs,
    urls: {
      appStore: { Production: `${baseUrl}/Production`, Sandbox: `${baseUrl}/Sandbox` },
      googlePlay: baseUrl,
      googleToken: `${baseUrl}/token`,
    },
  });
  configureApp({ purchaseVerifier, ...dependencyOverrides });
}

/** Passes the requests whose path contains `pathPart` to the Express middleware `handleRequest`. */
export function interceptStoreRequests(pathPart, handleRequest) {
  stores.interceptRequest = (request, response, next) =>
    request.path.includes(pathPart) ? handleRequest(request, response, next) : next();
}

export function removeStoreInterceptor() {
  stores.interceptRequest = (_request, _response, next) => next();
}

beforeAll(async () => {
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
});

beforeEach(() => {
  stores = {
    appleSubscriptions: [],
    googleSubscriptionsByToken: new Map(),
    expiryMsByAccessToken: new Map(),
    requestPaths: [],
  };
  removeStoreInterceptor();
  configureStoreVerifier();
});

afterAll(() => {
  httpServer.closeAllConnections();
  httpServer.close();
});
