import { describe, expect, it } from 'vitest';
import { getHome, getMatchup, syncEarlierBests, syncRawScore } from '../league/leagueFixtures.js';
import {
  createTestMember,
  deleteAccount,
  setMembershipState,
  setParticipationPaused,
} from '../support/apiClient.js';
import {
  findSlot,
  RESHUFFLE_WEEK,
  runStepsAtClose,
  runStepsAtOpen,
  startLeague,
  WEEK_1,
  WEEK_2,
  WEEK_3,
} from './schedulerFixtures.js';

describe('an expired membership', () => {
  it('keeps the runs that already counted in that week', async () => {
    const [member, teammate] = await startLeague(2);
    await syncRawScore(member, 150);
    await setMembershipState(member, 'expired');

    await runStepsAtClose(WEEK_1);

    expect((await getMatchup(teammate, WEEK_1)).team.total).toBe(150);
  });

  it('leaves the slot empty from the next week although a member is waiting', async () => {
    const [member, teammate] = await startLeague(5);
    await setMembershipState(member, 'expired');
    await createTestMember();

    await runStepsAtOpen(WEEK_3);

    expect((await getMatchup(teammate, WEEK_3)).team.slots[0]).toBeNull();
  });

  it('restores the slot in the week after a renewal', async () => {
    const [member] = await startLeague(9);
    await setMembershipState(member, 'expired');
    await runStepsAtOpen(WEEK_2);
    await setMembershipState(member, 'active');

    await runStepsAtOpen(WEEK_3);

    expect(await findSlot(member, WEEK_3)).toEqual(await findSlot(member, WEEK_1));
  });

  it('loses the slot at the reshuffle', async () => {
    const [member] = await startLeague(2);
    await setMembershipState(member, 'expired');

    await runStepsAtOpen(RESHUFFLE_WEEK);

    expect(await findSlot(member, RESHUFFLE_WEEK)).toBeUndefined();
  });

  it('leaves a team unpaired once it has no members', async () => {
    const members = await startLeague(6);
    await Promise.all(members.slice(3).map((member) => setMembershipState(member, 'expired')));

    await runStepsAtClose(WEEK_2);

    expect(await getMatchup(members[0], WEEK_2)).toMatchObject({ opponent: null, result: null });
  });
});

describe('a deleted account', () => {
  it('frees the slot for a waiting member in the next week', async () => {
    const [, member] = await startLeague(5);
    const expectedSlot = await findSlot(member, WEEK_1);
    const waitingMember = await createTestMember();
    await deleteAccount(member);

    await runStepsAtOpen(WEEK_2);

    expect(await findSlot(waitingMember, WEEK_2)).toEqual(expectedSlot);
  });
});

describe('paused participation', () => {
  it('still counts for the team in the current week', async () => {
    const [member, teammate] = await startLeague(2);
    await setParticipationPaused(member, true);
    await syncRawScore(member, 150);

    await runStepsAtClose(WEEK_1);

    expect((await getMatchup(teammate, WEEK_1)).team.total).toBe(150);
  });

  it.each([WEEK_2, RESHUFFLE_WEEK])('leaves the runner on no team in %s', async (weekId) => {
    const [member] = await startLeague(2);
    await setParticipationPaused(member, true);

    await runStepsAtOpen(weekId);

    expect(await findSlot(member, weekId)).toBeUndefined();
  });

  it.each(['active', 'expired'])(
    'frees the slot for a waiting member when the membership is %s',
    async (membershipState) => {
      const [member] = await startLeague(5);
      const waitingMember = await createTestMember();
      await setParticipationPaused(member, true);
      await setMembershipState(member, membershipState);

      await runStepsAtOpen(WEEK_2);

      expect(await findSlot(waitingMember, WEEK_2)).toEqual(await findSlot(member, WEEK_1));
    },
  );

  it('keeps the slot when it ends before the next week opens', async () => {
    const [member] = await startLeague(9);
    await setParticipationPaused(member, true);
    await setParticipationPaused(member, false);

    await runStepsAtOpen(WEEK_2);

    expect(await findSlot(member, WEEK_2)).toEqual(await findSlot(member, WEEK_1));
  });

  it('returns the runner to a team with the same baseline after it ends', async () => {
    const [member] = await startLeague(5);
    await syncEarlierBests(member, [150, 150, 150]);
    await setParticipationPaused(member, true);
    await runStepsAtOpen(WEEK_2);
    await setParticipationPaused(member, false);

    await runStepsAtClose(WEEK_2);

    expect(await getHome(member)).toMatchObject({
      weekId: WEEK_3,
      team: { total: 0 },
      baseline: 150,
      handicap: 40,
    });
  });

  it('leaves the returning runner waiting when the slot has been taken', async () => {
    const [member] = await startLeague(5);
    await createTestMember();
    await setParticipationPaused(member, true);
    await runStepsAtOpen(WEEK_2);
    await setParticipationPaused(member, false);

    await runStepsAtOpen(WEEK_3);

    expect(await findSlot(member, WEEK_3)).toBeUndefined();
  });
});
