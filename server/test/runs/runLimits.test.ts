import { beforeEach, describe, expect, it } from 'vitest';
import { addWeeks } from '../../src/rules/weeks.js';
import { MAX_WEEK_RUN_COUNT } from '../../src/runs/runLimits.js';
import { createTestMember } from '../support/apiClient.js';
import { buildRun, getRun, syncRuns } from '../support/runFixtures.js';
import { pool } from '../support/testServer.js';

const WEEK_ID = '2027-01-04';

let member;

beforeEach(async () => {
  member = await createTestMember();
});

/** Inserts runs without a distance, a minute apart. Their ids are `<weekId>-1` and upward. */
async function insertRuns(weekId, runCount) {
  await pool.query(
    `INSERT INTO runs (user_id, id, week_id, start_at, end_at, received_at, type, duration_sec,
                       is_manual_entry, source_name, status, status_reason)
     SELECT $1, $2::text || '-' || run_number, $2::date, start_at, start_at + interval '30 seconds',
            start_at, 'outdoor', 30, false, 'Test Watch', 'ineligible', 'noDistance'
     FROM generate_series(1, $3) AS run_number,
          LATERAL (SELECT $2::date + run_number * interval '1 minute' AS start_at) AS run`,
    [member.id, weekId, runCount],
  );
}

describe('the weekly run limit', () => {
  it('rejects only the runs of a batch that exceed it', async () => {
    await insertRuns(WEEK_ID, MAX_WEEK_RUN_COUNT - 1);

    const { rejectedRuns } = await syncRuns(member, [buildRun({ id: 'a' }), buildRun({ id: 'b' })]);

    expect(rejectedRuns).toEqual([{ id: 'b', code: 'tooManyRuns' }]);
    expect(await getRun(member, 'a')).toMatchObject({ status: 'counted' });
    expect((await member.api.get('/runs/b')).status).toBe(404);
  });

  it('allows an edit in a full week', async () => {
    await insertRuns(WEEK_ID, MAX_WEEK_RUN_COUNT);
    const editedRun = buildRun({ id: `${WEEK_ID}-1` });

    await syncRuns(member, [editedRun]);

    expect(await getRun(member, editedRun.id)).toMatchObject({ status: 'counted' });
  });

  it('applies to each week separately', async () => {
    await insertRuns(addWeeks(WEEK_ID, -1), MAX_WEEK_RUN_COUNT);

    const { rejectedRuns } = await syncRuns(member, [buildRun()]);

    expect(rejectedRuns).toEqual([]);
  });
});

describe('a sync for a member with eight full weeks', () => {
  const weekIds = Array.from({ length: 8 }, (_, weekIndex) => addWeeks(WEEK_ID, -1 - weekIndex));

  beforeEach(async () => {
    await Promise.all(weekIds.map((weekId) => insertRuns(weekId, MAX_WEEK_RUN_COUNT)));
  });

  it('returns 400 for a batch that spans all of them', async () => {
    const runs = weekIds.map((weekId) => buildRun({ startAt: `${weekId}T20:00:00Z` }));

    const response = await member.api.post('/runs/sync').send({ runs });

    expect(response.status).toBe(400);
    expect(response.body.error.message).toContain('smaller batch');
  });

  it('accepts a run of the current week', async () => {
    const { rejectedRuns } = await syncRuns(member, [buildRun()]);

    expect(rejectedRuns).toEqual([]);
  });
});
