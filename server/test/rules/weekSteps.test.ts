import { describe, expect, it } from 'vitest';
import { findNextDueStep } from '../../src/rules/weekSteps.js';

describe('findNextDueStep', () => {
  it.each([
    ['2027-01-04', '2027-01-11T11:59:59Z'],
    ['2027-01-11', '2027-01-11T12:00:00Z'],
  ])('starts a league without weeks with the week %s at %s', (weekId, now) => {
    expect(findNextDueStep([], new Date(now))).toMatchObject({ name: 'openWeek', weekId });
  });

  describe.each([
    {
      name: 'openWeek',
      weekId: '2027-01-11',
      dueAt: new Date('2027-01-10T09:00:00Z'),
      weeks: [{ id: '2027-01-04', state: 'open' }],
    },
    {
      name: 'markWeekClosing',
      weekId: '2027-01-04',
      dueAt: new Date('2027-01-11T00:00:00Z'),
      weeks: [
        { id: '2027-01-04', state: 'open' },
        { id: '2027-01-11', state: 'open' },
      ],
    },
    {
      name: 'closeWeek',
      weekId: '2027-01-04',
      dueAt: new Date('2027-01-11T12:00:00Z'),
      weeks: [
        { id: '2027-01-04', state: 'closing' },
        { id: '2027-01-11', state: 'open' },
      ],
    },
  ])('when $name is next', ({ weeks, ...expectedStep }) => {
    it('returns nothing one millisecond before dueAt', () => {
      expect(findNextDueStep(weeks, new Date(expectedStep.dueAt.getTime() - 1))).toBeUndefined();
    });

    it('returns the step at dueAt', () => {
      expect(findNextDueStep(weeks, expectedStep.dueAt)).toEqual(expectedStep);
    });

    it('returns the step first when later steps are also due', () => {
      expect(findNextDueStep(weeks, new Date('2027-03-01T00:00:00Z'))).toEqual(expectedStep);
    });
  });
});
