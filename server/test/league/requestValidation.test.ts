import { describe, expect, it } from 'vitest';
import { createTestMember, setMembershipState } from '../support/apiClient.js';
import { WEEK_ID } from './leagueFixtures.js';

describe.each([
  ['get', '/home'],
  ['get', '/history'],
  ['get', `/matchup/${WEEK_ID}`],
  ['post', `/matchup/${WEEK_ID}/reports`],
  ['post', `/recap/${WEEK_ID}/dismiss`],
])('access to %s %s', (method, path) => {
  it('returns 403 for an expired membership', async () => {
    const member = await createTestMember();
    await setMembershipState(member, 'expired');

    const response = await member.api[method](path);

    expect(response.status).toBe(403);
  });
});

describe.each([
  ['get', '/matchup/:weekId'],
  ['post', '/recap/:weekId/dismiss'],
  ['get', '/history?cursor=:weekId'],
])('weekId in %s %s', (method, path) => {
  it.each(['current', '2027-02-30', '0000-01-03', '2027-01-04%00'])(
    'returns 400 for %s',
    async (weekId) => {
      const member = await createTestMember();

      const response = await member.api[method](path.replace(':weekId', weekId));

      expect(response.status).toBe(400);
    },
  );
});
