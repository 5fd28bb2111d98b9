import { beforeEach, describe, expect, it } from 'vitest';
import { createTestMember } from '../support/apiClient.js';
import { buildRun, hideRun, listRuns, syncRuns, unhideRun } from '../support/runFixtures.js';
import { clock } from '../support/testServer.js';

let member;

beforeEach(async () => {
  member = await createTestMember();
});

/** Maps each run id to its statusReason, or to its status when it has no reason. */
async function getStatusesById() {
  const runs = await listRuns(member);
  return Object.fromEntries(runs.map((run) => [run.id, run.statusReason ?? run.status]));
}

describe('two copies of a run', () => {
  const watchCopy = buildRun({ id: 'watch', avgHeartRate: 150 });
  const phoneCopy = buildRun({
    id: 'phone',
    startAt: '2027-01-06T07:00:05Z',
    distanceMi: 3.12,
    durationSec: 1680,
  });

  it.each([
    ['first', [[watchCopy], [phoneCopy]]],
    ['last', [[phoneCopy], [watchCopy]]],
    ['in the same batch', [[phoneCopy, watchCopy]]],
  ])('counts the preferred copy when it arrives %s', async (_description, batches) => {
    for (const batch of batches) {
      await syncRuns(member, batch);
    }

    expect(await getStatusesById()).toEqual({ watch: 'counted', phone: 'duplicate' });
  });

  it("does not treat another user's simultaneous run as a copy", async () => {
    await syncRuns(await createTestMember(), [watchCopy]);

    await syncRuns(member, [phoneCopy]);

    expect(await getStatusesById()).toEqual({ phone: 'counted' });
  });

  it('does not promote the duplicate when the preferred copy is flagged', async () => {
    await syncRuns(member, [watchCopy, phoneCopy]);

    await syncRuns(member, [{ ...watchCopy, avgHeartRate: 70 }]);

    expect(await getStatusesById()).toEqual({ watch: 'lowHeartRate', phone: 'duplicate' });
  });

  it('promotes the duplicate when the preferred copy is deleted', async () => {
    await syncRuns(member, [watchCopy, phoneCopy]);

    await syncRuns(member, [], ['watch']);

    expect(await getStatusesById()).toEqual({ phone: 'counted' });
  });

  it('counts both when an edit ends their overlap', async () => {
    await syncRuns(member, [watchCopy, phoneCopy]);

    await syncRuns(member, [buildRun({ id: 'phone', startAt: '2027-01-06T18:00:00Z' })]);

    expect(await getStatusesById()).toEqual({ watch: 'counted', phone: 'counted' });
  });

  it.each(['watch', 'phone'])('hides both when the %s copy is hidden', async (runId) => {
    await syncRuns(member, [watchCopy, phoneCopy]);

    await hideRun(member, runId);

    expect(await getStatusesById()).toEqual({ watch: 'hidden', phone: 'hidden' });
  });

  it('hides a copy that arrives after the run was hidden', async () => {
    await syncRuns(member, [phoneCopy]);
    await hideRun(member, 'phone');

    await syncRuns(member, [watchCopy]);

    expect(await getStatusesById()).toEqual({ watch: 'hidden', phone: 'hidden' });
  });

  it('hides a replacement that arrives with the deletion of the hidden original', async () => {
    await syncRuns(member, [watchCopy]);
    await hideRun(member, 'watch');

    await syncRuns(member, [{ ...watchCopy, id: 'replacement' }], ['watch']);

    expect(await getStatusesById()).toEqual({ replacement: 'hidden' });
  });

  it('counts only the preferred copy when the other is unhidden', async () => {
    await syncRuns(member, [watchCopy, phoneCopy]);
    await hideRun(member, 'watch');

    await unhideRun(member, 'phone');

    expect(await getStatusesById()).toEqual({ watch: 'counted', phone: 'duplicate' });
  });
});

describe('a chain in which only the middle run is a copy of both others', () => {
  const runsById = {
    a: buildRun({ id: 'a', startAt: '2027-01-06T07:00:00Z' }),
    b: buildRun({ id: 'b', startAt: '2027-01-06T07:04:00Z' }),
    c: buildRun({ id: 'c', startAt: '2027-01-06T07:08:00Z', avgHeartRate: 150 }),
  };

  it.each(['abc', 'acb', 'bac', 'bca', 'cab', 'cba'])(
    'counts one run in the arrival order %s',
    async (arrivalOrder) => {
      for (const runId of arrivalOrder) {
        await syncRuns(member, [runsById[runId]]);
      }

      expect(await getStatusesById()).toEqual({ a: 'duplicate', b: 'duplicate', c: 'counted' });
    },
  );

  it('hides one end when the other end is hidden', async () => {
    await syncRuns(member, Object.values(runsById));

    await hideRun(member, 'c');

    expect(await getStatusesById()).toEqual({ a: 'hidden', b: 'hidden', c: 'hidden' });
  });

  it('counts both ends when the middle run is deleted', async () => {
    await syncRuns(member, Object.values(runsById));

    await syncRuns(member, [], ['b']);

    expect(await getStatusesById()).toEqual({ a: 'counted', c: 'counted' });
  });
});

describe('copies that straddle a week boundary', () => {
  const CLOSES_AT = '2027-01-11T12:00:00Z';
  const sundayCopy = buildRun({ id: 'sunday', startAt: '2027-01-10T23:59:58Z' });
  const mondayCopy = buildRun({ id: 'monday', startAt: '2027-01-11T00:00:03Z' });
  const preferredMondayCopy = { ...mondayCopy, avgHeartRate: 150 };

  beforeEach(() => clock.setNow('2027-01-11T06:00:00Z'));

  it("moves the run to the preferred copy's week while both weeks are open", async () => {
    await syncRuns(member, [sundayCopy]);

    await syncRuns(member, [preferredMondayCopy]);

    expect(await getStatusesById()).toEqual({ sunday: 'duplicate', monday: 'counted' });
  });

  it("promotes the next week's copy when the preferred copy is deleted", async () => {
    await syncRuns(member, [sundayCopy, mondayCopy]);

    await syncRuns(member, [], ['sunday']);

    expect(await getStatusesById()).toEqual({ monday: 'counted' });
  });

  it('does not count the run again after a closed week counted it', async () => {
    await syncRuns(member, [sundayCopy]);
    clock.setNow(CLOSES_AT);

    await syncRuns(member, [preferredMondayCopy]);

    expect(await getStatusesById()).toEqual({ sunday: 'counted', monday: 'duplicate' });
  });

  it('does not count the run after a closed week flagged it', async () => {
    await syncRuns(member, [{ ...sundayCopy, avgHeartRate: 70 }]);
    clock.setNow(CLOSES_AT);

    await syncRuns(member, [mondayCopy]);

    expect(await getStatusesById()).toEqual({ sunday: 'lowHeartRate', monday: 'duplicate' });
  });

  it("keeps the open week's copy counted when the closed week's copy arrives late", async () => {
    await syncRuns(member, [mondayCopy]);
    clock.setNow(CLOSES_AT);

    await syncRuns(member, [sundayCopy]);

    expect(await getStatusesById()).toEqual({ sunday: 'weekFinal', monday: 'counted' });
  });

  it("hides a later arrival when the closed week's copy is hidden", async () => {
    await syncRuns(member, [sundayCopy]);
    await hideRun(member, 'sunday');
    clock.setNow(CLOSES_AT);

    await syncRuns(member, [mondayCopy]);

    expect(await getStatusesById()).toEqual({ sunday: 'hidden', monday: 'hidden' });
  });

  it("keeps the open week's copy unhidden while the closed week's copy stays hidden", async () => {
    await syncRuns(member, [sundayCopy, mondayCopy]);
    await hideRun(member, 'sunday');
    clock.setNow(CLOSES_AT);
    await unhideRun(member, 'monday');

    await syncRuns(member, [sundayCopy, mondayCopy]);

    expect(await getStatusesById()).toEqual({ sunday: 'hidden', monday: 'counted' });
  });
});
