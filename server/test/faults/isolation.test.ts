import { beforeEach, describe, expect, it } from 'vitest';
import { apiRoutes } from '../../src/routes.js';
import {
  createMatchup,
  createTeam,
  finalizeWeek,
  insertMatchup,
  reportName,
  WEEK_ID,
} from '../league/leagueFixtures.js';
import { submitGooglePurchase } from '../membership/entitlementRequests.js';
import { createApiClient, createTestUser } from '../support/apiClient.js';
import { buildRun, syncRuns } from '../support/runFixtures.js';
import { findRowsContaining } from '../support/tableScan.js';
import { pool } from '../support/testServer.js';

const OWNER_EMAIL = 'owner@example.com';
const OWNER_PURCHASE_TOKEN = 'active:owner';
const OWNER_RUN = buildRun({
  id: 'owner-run',
  startAt: '2027-01-06T07:43:21Z',
  avgHeartRate: 151.625,
  sourceName: 'Owner Watch',
});

/** Valid bodies that name the owner's records wherever the schema has a field for one. */
const BODY_BY_PATH = {
  '/me': { displayName: 'Caller', units: 'km', timeZone: 'Asia/Tokyo' },
  '/me/health-access': { hasConsent: true, healthLinked: true },
  '/me/participation': { isParticipationPaused: true },
  '/me/entitlement': { store: 'google', purchaseToken: OWNER_PURCHASE_TOKEN },
  '/runs/sync': { runs: [{ ...OWNER_RUN, distanceMi: 2 }], deletedRunIds: [OWNER_RUN.id] },
  '/matchup/:weekId/reports': { teamId: '00000000-0000-4000-8000-000000000000', slotIndex: 0 },
};

const protectedRoutes = apiRoutes.filter((route) => route.access !== 'public');

function sendRequest(api, route) {
  const path = route.path.replace(':id', OWNER_RUN.id).replace(':weekId', WEEK_ID);
  return api[route.method](path).send(route.body && BODY_BY_PATH[route.path]);
}

describe('access levels', () => {
  it('leave only the health check and sign-in public', () => {
    const publicRoutes = apiRoutes.filter((route) => route.access === 'public');

    expect(publicRoutes.map((route) => route.operationId)).toEqual(['getHealth', 'createSession']);
  });

  it('return 401 from every other route without a session', async () => {
    for (const route of protectedRoutes) {
      expect((await sendRequest(createApiClient(), route)).status, route.operationId).toBe(401);
    }
  });

  it('return 403 from every route outside /me and /auth without a membership', async () => {
    const user = await createTestUser();

    for (const route of protectedRoutes.filter(({ path }) => !/^\/(me|auth)\b/.test(path))) {
      expect((await sendRequest(user.api, route)).status, route.operationId).toBe(403);
    }
  });
});

describe("another user's data", () => {
  let team;
  let owner;
  let teammate;

  beforeEach(async () => {
    ({ team } = await createMatchup([0, 140]));
    [owner, teammate] = team.members;
    await syncRuns(owner, [OWNER_RUN]);
    await submitGooglePurchase(owner, OWNER_PURCHASE_TOKEN).expect(200);
    await pool.query('UPDATE users SET email = $2 WHERE id = $1', [owner.id, OWNER_EMAIL]);
  });

  it.each([
    ['open', () => {}],
    ['final', finalizeWeek],
  ])('is not returned to a teammate while the week is %s', async (_weekState, advanceWeek) => {
    const { billingAccountToken } = (await owner.api.get('/me')).body;
    const privateValues = [
      owner.id,
      OWNER_EMAIL,
      billingAccountToken,
      OWNER_RUN.sourceName,
      OWNER_RUN.startAt.replace('Z', ''),
      OWNER_RUN.avgHeartRate,
    ];
    await advanceWeek();

    for (const route of protectedRoutes.filter(({ method }) => method === 'get')) {
      const { text } = await sendRequest(teammate.api, route);
      const leakedValues = privateValues.filter((value) => text.includes(value));
      expect(leakedValues, route.operationId).toEqual([]);
    }
  });

  it.each(protectedRoutes.filter(({ method }) => method !== 'get'))(
    'is not changed by $method $path',
    async (route) => {
      const rowsBefore = await findRowsContaining(owner.id);

      const response = await sendRequest(teammate.api, route);

      expect([200, 204, 404, 409]).toContain(response.status);
      expect(await findRowsContaining(owner.id)).toEqual(rowsBefore);
    },
  );

  it('cannot be reported from another matchup', async () => {
    const otherTeam = await createTeam('Otters', [0]);
    await insertMatchup(otherTeam, null);

    expect((await reportName(otherTeam.members[0], team, 0)).status).toBe(404);
  });
});
