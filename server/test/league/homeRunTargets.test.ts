import { describe, expect, it } from 'vitest';
import { saveProfile } from '../support/apiClient.js';
import { buildRun, hideRun, syncRuns } from '../support/runFixtures.js';
import { createMatchup, getHome, syncEarlierBests, syncRunOnTime } from './leagueFixtures.js';

/** With 3.1 mi at 9:00/mi, the team trails by 5.9. The lead requires 3.7 mi at that pace. */
async function createTrailingMember() {
  const { member } = await createMatchup([0], [148]);
  await syncRuns(member, [buildRun()]);
  return member;
}

/** 5 mi at 15:00/mi, which scores less than the runner's best run. */
function buildLongRun(overrides = {}) {
  return buildRun({
    startAt: '2027-01-05T07:00:00Z',
    distanceMi: 5,
    durationSec: 4500,
    ...overrides,
  });
}

describe('runTargets of GET /home', () => {
  it.each([
    ['mi', 'farther'],
    ['mi', 'faster'],
    ['km', 'farther'],
    ['km', 'faster'],
  ])('takes the lead when a runner who uses %s runs the %s target', async (units, kind) => {
    const { member } = await createMatchup([0, 150], [144, 150]);
    await saveProfile(member, { units });
    await syncRuns(member, [buildRun()]);
    const { runTargets } = await getHome(member);
    const { distanceMi, paceSecPerMi, pointGain } = runTargets.find(
      (target) => target.kind === kind,
    );
    const durationSec = Math.round(distanceMi * paceSecPerMi);

    await syncRuns(member, [
      buildRun({ startAt: '2027-01-07T07:00:00Z', distanceMi, durationSec }),
    ]);

    const { status, team } = await getHome(member);
    expect(status.kind).toBe('protectLead');
    expect(team.total - 292.1).toBeCloseTo(pointGain, 0);
  });

  it('offers a longer distance after a long run 30 days ago', async () => {
    const member = await createTrailingMember();

    await syncRunOnTime(member, buildLongRun({ startAt: '2026-12-09T12:00:00Z' }));

    expect((await getHome(member)).runTargets).toMatchObject([
      { kind: 'farther', distanceMi: 3.7 },
    ]);
  });

  it.each([
    ['more than 30 days old', { startAt: '2026-12-09T11:59:59Z' }],
    ['a manual entry', { isManualEntry: true }],
    ['flagged', { durationSec: 2400, avgHeartRate: 70 }],
    ['outside the pace limits', { durationSec: 600 }],
  ])('ignores a long run that is %s', async (_description, overrides) => {
    const member = await createTrailingMember();

    await syncRunOnTime(member, buildLongRun(overrides));

    expect((await getHome(member)).runTargets).toEqual([]);
  });

  it("offers the pace of the longest run when the week's best run is short", async () => {
    const { member } = await createMatchup([0], [185]);

    await syncRuns(member, [
      buildRun({ distanceMi: 1, durationSec: 360 }),
      buildLongRun({ distanceMi: 10, durationSec: 7900 }),
    ]);

    expect((await getHome(member)).runTargets).toMatchObject([
      { kind: 'longRunPace', distanceMi: 11, paceSecPerMi: 790 },
    ]);
  });

  it('ignores a hidden long run', async () => {
    const member = await createTrailingMember();
    const longRun = buildLongRun();
    await syncRuns(member, [longRun]);

    await hideRun(member, longRun.id);

    expect((await getHome(member)).runTargets).toEqual([]);
  });

  it("offers the usual run, with its handicap, before the week's first run", async () => {
    const { member } = await createMatchup([0], [150]);
    await syncEarlierBests(member, [120, 140, 160]);

    expect((await getHome(member)).runTargets).toEqual([
      { kind: 'usual', distanceMi: 4, paceSecPerMi: 600, pointGain: 188, takesLead: true },
    ]);
  });

  it('offers one easy mile to a newcomer', async () => {
    const { member } = await createMatchup([0], [150]);

    expect((await getHome(member)).runTargets).toEqual([
      { kind: 'firstMile', distanceMi: 1, paceSecPerMi: 720, pointGain: 93.3, takesLead: false },
    ]);
  });
});

describe('teamNeed of GET /home', () => {
  it('is fourthRunner when three runs are in and no target takes the lead', async () => {
    const { member } = await createMatchup([150, 150, 150, 0], [150, 150, 150, 150]);

    expect(await getHome(member)).toMatchObject({ runTargets: [], teamNeed: 'fourthRunner' });
  });

  it('is null when the team leads', async () => {
    const { member } = await createMatchup([150, 150, 150, 0], [150]);

    expect((await getHome(member)).teamNeed).toBeNull();
  });
});
