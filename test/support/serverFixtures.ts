import { randomUUID } from 'node:crypto';
// Jest resolves "axios" to the React Native build, which has no Node adapter.
import nodeAxios from 'axios/dist/node/axios.cjs';
import { SEED_NOW } from '../../dev/inMemoryApi/seedData';
import {
  saveHealthAccess,
  saveProfile,
  submitEntitlement,
} from '../../src/services/api/accountApi';
import { createSession } from '../../src/services/api/authApi';
import { createHttpClient } from '../../src/services/api/httpClient';
import { fetchRunPage } from '../../src/services/api/runsApi';
import { startDevServer } from './devServerProcess';
import { launchSession } from './syncFixtures';
import { createTestEnvironment } from './testEnvironment';

let devServer;

export function sendHttpRequest(request) {
  return nodeAxios.getAdapter('http')({ ...request, proxy: false });
}

beforeAll(async () => {
  devServer = await startDevServer();
  const http = createHttpClient({ apiBaseUrl: devServer.baseUrl, httpAdapter: sendHttpRequest });
  await http.post('/dev/reset', { scenario: 'empty', now: SEED_NOW });
}, 120_000);

afterAll(() => devServer.stop());

async function fetchAllRuns(http, cursor = null) {
  const { runs, nextCursor } = await fetchRunPage(http, cursor);
  return nextCursor ? [...runs, ...(await fetchAllRuns(http, nextCursor))] : runs;
}

/** A new member of the real server, signed in on a phone that reads `healthStore`. */
export async function createServerMember(healthStore) {
  const connection = { apiBaseUrl: devServer.baseUrl, httpAdapter: sendHttpRequest };
  const { sessionToken, user } = await createSession(createHttpClient(connection), {
    provider: 'google',
    identityToken: randomUUID(),
    nonce: randomUUID(),
  });
  const http = createHttpClient({ ...connection, sessionToken });
  await saveProfile(http, { displayName: 'Robin', units: 'mi', timeZone: 'America/New_York' });
  await saveHealthAccess(http, { hasConsent: true, healthLinked: true });
  await submitEntitlement(http, { store: 'google', purchaseToken: `active:${user.id}` });

  const storedSession = { sessionToken, userId: user.id };
  const adapters = {
    ...createTestEnvironment({ deviceState: { storedSession } }).adapters,
    apiBaseUrl: devServer.baseUrl,
    healthReader: healthStore.reader,
  };
  const sendUpload = jest.fn(sendHttpRequest);
  adapters.httpAdapter = (request) =>
    request.url === '/runs/sync' ? sendUpload(request) : sendHttpRequest(request);
  const session = await launchSession(adapters);
  return { ...session, adapters, storedSession, sendUpload, listRuns: () => fetchAllRuns(http) };
}

/** Resolves with the server's runs after one sync of `healthStore`. */
export async function syncToServer(healthStore) {
  const member = await createServerMember(healthStore);
  await member.runSync.syncRuns();
  return member.listRuns();
}
