import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { errorResponseSchema } from '../../src/http/apiError.js';
import { buildOpenApiDocument } from '../../src/http/openApiDocument.js';
import { apiRoutes } from '../../src/routes.js';
import {
  createMatchup,
  finalizeWeek,
  insertMatchup,
  syncRawScore,
  WEEK_ID,
} from '../league/leagueFixtures.js';
import { createTestMember } from '../support/apiClient.js';
import { listRuns } from '../support/runFixtures.js';
import { clock, DEFAULT_NOW } from '../support/testServer.js';
import { buildRequestArbitrary } from './requestArbitraries.js';

const SEED = 20270104;
const REQUESTS_PER_ROUTE = 300;
const PREVIOUS_WEEK_ID = '2026-12-28';

const operations = Object.values(buildOpenApiDocument(apiRoutes).paths).flatMap(Object.values);

/** A member with a final week and a live week, and the values that refer to them. */
async function seedLeague() {
  const { member, team, opponent } = await createMatchup([150, 0], [160, 130]);
  await syncRawScore(member, 140, PREVIOUS_WEEK_ID);
  await insertMatchup(team, opponent, PREVIOUS_WEEK_ID);
  await finalizeWeek(PREVIOUS_WEEK_ID);
  clock.setNow(DEFAULT_NOW);
  const runIds = (await listRuns(member)).map((run) => run.id);
  const knownValuesByField = {
    id: runIds,
    deletedRunIds: runIds,
    weekId: [WEEK_ID, PREVIOUS_WEEK_ID],
    cursor: [WEEK_ID],
    teamId: [team.id, opponent.id],
    displayName: ['José'],
    timeZone: ['Pacific/Kiritimati'],
    purchaseToken: ['trial:1', 'active:1', 'expired:1'],
    appAccountToken: [(await member.api.get('/me')).body.billingAccountToken],
  };
  return { member, knownValuesByField };
}

function expectDocumentedResponse(route, { status, body }) {
  const { responses } = operations.find(({ operationId }) => operationId === route.operationId);
  expect(status).toBeLessThan(500);
  expect(Object.keys(responses)).toContain(String(status));
  if (status === 200) {
    // Parsing strips undocumented fields, so the comparison also detects those.
    expect(body).toEqual(route.response.parse(body));
  } else if (status !== 204) {
    expect(responses[status].description).toContain(errorResponseSchema.parse(body).error.code);
  }
}

describe('generated requests', () => {
  it.each(apiRoutes)('get only documented responses from $method $path', async (route) => {
    const { member, knownValuesByField } = await seedLeague();
    const hasInput = route.params || route.query || route.body;
    const statuses = new Set();

    await fc.assert(
      fc.asyncProperty(buildRequestArbitrary(route, knownValuesByField), async ({ url, body }) => {
        // Each DELETE route ends the caller's session.
        const caller = route.method === 'delete' ? await createTestMember() : member;
        const response = await caller.api[route.method](url).type('json').send(body);
        statuses.add(response.status);
        expectDocumentedResponse(route, response);
      }),
      { seed: SEED, numRuns: hasInput ? REQUESTS_PER_ROUTE : 1, endOnFailure: true },
    );

    expect(statuses).toContain(route.response ? 200 : 204);
  });
});
