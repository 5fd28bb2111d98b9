import { addHours, subSeconds } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createTestMember, saveProfile } from '../support/apiClient.js';
import { buildRun, listRuns, syncRuns } from '../support/runFixtures.js';
import { clock } from '../support/testServer.js';

describe.each([
  ['a year ends in mid-week', '2026-12-28', '2027-01-04', '+13:00', '-08:00'],
  ['a year ends on Sunday', '2028-12-25', '2029-01-01', '+13:00', '-08:00'],
  ['a month ends on Sunday', '2027-01-25', '2027-02-01', '+13:00', '-08:00'],
  ['daylight saving starts in Los Angeles', '2027-03-08', '2027-03-15', '+13:00', '-07:00'],
  ['daylight saving ends in Auckland', '2027-03-29', '2027-04-05', '+12:00', '-07:00'],
  ['daylight saving starts in Auckland', '2027-09-20', '2027-09-27', '+13:00', '-07:00'],
  ['daylight saving ends in Los Angeles', '2027-11-01', '2027-11-08', '+13:00', '-08:00'],
])('when %s', (_description, sundayWeekId, mondayWeekId, aucklandOffset, losAngelesOffset) => {
  describe.each([
    ['Pacific/Kiritimati', '+14:00'],
    ['Pacific/Auckland', aucklandOffset],
    ['Asia/Kolkata', '+05:30'],
    ['America/Los_Angeles', losAngelesOffset],
    ['Pacific/Honolulu', '-10:00'],
  ])('in %s', (timeZone, offset) => {
    const mondayStartsAt = new Date(`${mondayWeekId}T00:00:00${offset}`);

    it.each([
      ['Sunday 23:59:59', sundayWeekId, subSeconds(mondayStartsAt, 1)],
      ['Monday 00:00:00', mondayWeekId, mondayStartsAt],
    ])(
      'counts a run that starts on %s in the week %s',
      async (_description, expectedWeekId, startAt) => {
        clock.setNow(addHours(mondayStartsAt, 1));
        const member = await createTestMember({ timeZone });

        await syncRuns(member, [buildRun({ startAt: startAt.toISOString() })]);

        expect(await listRuns(member)).toMatchObject([
          { weekId: expectedWeekId, status: 'counted' },
        ]);
      },
    );
  });
});

describe('a stored weekId', () => {
  const sundayRun = buildRun({ startAt: '2027-01-10T15:00:00-08:00' });

  async function createMemberWithSundayRun() {
    clock.setNow('2027-01-11T10:00:00Z');
    const member = await createTestMember({ timeZone: 'America/Los_Angeles' });
    await syncRuns(member, [sundayRun]);
    return member;
  }

  it('is kept when the run is edited after a time-zone change', async () => {
    const member = await createMemberWithSundayRun();
    await saveProfile(member, { timeZone: 'Pacific/Auckland' });

    await syncRuns(member, [{ ...sundayRun, distanceMi: 3.2 }]);

    expect(await listRuns(member)).toMatchObject([{ weekId: '2027-01-04', distanceMi: 3.2 }]);
  });

  it('is kept when an edit moves the start into the next week', async () => {
    const member = await createMemberWithSundayRun();

    await syncRuns(member, [buildRun({ id: sundayRun.id, startAt: '2027-01-11T00:05:00-08:00' })]);

    expect(await listRuns(member)).toMatchObject([{ weekId: '2027-01-04' }]);
  });
});
