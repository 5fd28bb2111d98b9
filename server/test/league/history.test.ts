import { describe, expect, it } from 'vitest';
import { HISTORY_PAGE_SIZE } from '../../src/league/historyService.js';
import { addWeeks } from '../../src/rules/weeks.js';
import { createTestMember } from '../support/apiClient.js';
import {
  createMatchup,
  createTeam,
  finalizeWeek,
  insertMatchup,
  syncEarlierBests,
  syncRawScore,
  WEEK_ID,
} from './leagueFixtures.js';

async function getHistoryPage(member, cursor?) {
  const { body } = await member.api.get('/history').query({ cursor }).expect(200);
  return body;
}

/** Returns a member with `weekCount` final weeks, and their ids, newest first. */
async function createMemberWithHistory(weekCount) {
  const team = await createTeam('Hares', [0]);
  const weekIds = Array.from({ length: weekCount }, (_, index) => addWeeks(WEEK_ID, -index));
  for (const weekId of weekIds.toReversed()) {
    await insertMatchup(team, null, weekId);
    await finalizeWeek(weekId);
  }
  return { member: team.members[0], weekIds };
}

describe('GET /history', () => {
  it('returns no week before the first close', async () => {
    const { member } = await createMatchup([160], [150]);

    expect(await getHistoryPage(member)).toEqual({ weeks: [], nextCursor: null });
  });

  it('returns a final week with the baseline that includes it', async () => {
    const { member } = await createMatchup([160, 120], [150]);
    await syncEarlierBests(member, [150, 150, 150]);

    await finalizeWeek();

    expect((await getHistoryPage(member)).weeks).toEqual([
      {
        weekId: WEEK_ID,
        opponentName: 'Foxes',
        result: 'win',
        teamTotal: 320,
        opponentTotal: 150,
        bestRaw: 160,
        adjusted: 200,
        baseline: 152.5,
      },
    ]);
  });

  it('returns a final week without a team', async () => {
    await createMatchup([160], [150]);
    const waitingMember = await createTestMember();
    await syncRawScore(waitingMember, 130);

    await finalizeWeek();

    expect((await getHistoryPage(waitingMember)).weeks).toEqual([
      {
        weekId: WEEK_ID,
        opponentName: null,
        result: null,
        teamTotal: null,
        opponentTotal: null,
        bestRaw: 130,
        adjusted: 130,
        baseline: 130,
      },
    ]);
  });

  it('returns a missed week with adjusted 0 and an unchanged baseline', async () => {
    const { member } = await createMatchup([0], [150]);
    await syncEarlierBests(member, [150, 150, 150]);

    await finalizeWeek();

    expect((await getHistoryPage(member)).weeks).toMatchObject([{ adjusted: 0, baseline: 150 }]);
  });

  it('returns every week once, newest first, across two pages', async () => {
    const { member, weekIds } = await createMemberWithHistory(HISTORY_PAGE_SIZE + 1);

    const firstPage = await getHistoryPage(member);
    const secondPage = await getHistoryPage(member, firstPage.nextCursor);

    expect([...firstPage.weeks, ...secondPage.weeks].map((week) => week.weekId)).toEqual(weekIds);
  });

  it('returns no cursor when the last page is exactly full', async () => {
    const { member } = await createMemberWithHistory(HISTORY_PAGE_SIZE);

    expect((await getHistoryPage(member)).nextCursor).toBeNull();
  });
});
