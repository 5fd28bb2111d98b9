import { differenceInHours, subMilliseconds } from 'date-fns';
import { describe, expect, it } from 'vitest';
import {
  addWeeks,
  getClosesAt,
  getClosingStartsAt,
  getNextAssignmentWeekId,
  getNextClosingWeekId,
  getOpensAt,
  getRunDeadlineAt,
  getSeasonMonth,
  getWeekId,
  isPastClosesAt,
} from '../../src/rules/weeks.js';

const WEEK_ID = '2027-01-04';

describe('getWeekId', () => {
  it.each([
    ['2027-01-10T23:59:59.999Z', 'UTC', '2027-01-04'],
    ['2027-01-11T00:00:00Z', 'UTC', '2027-01-11'],
    ['2027-01-10T10:00:00Z', 'Pacific/Kiritimati', '2027-01-11'],
    ['2027-01-10T18:14:59Z', 'Asia/Kathmandu', '2027-01-04'],
    ['2027-01-10T18:15:00Z', 'Asia/Kathmandu', '2027-01-11'],
    ['2027-01-11T03:29:59Z', 'America/St_Johns', '2027-01-04'],
    ['2027-01-11T03:30:00Z', 'America/St_Johns', '2027-01-11'],
    ['2027-01-01T12:00:00Z', 'UTC', '2026-12-28'],
  ])('assigns %s in %s to %s', (instant, timeZone, expectedWeekId) => {
    expect(getWeekId(new Date(instant), timeZone)).toBe(expectedWeekId);
  });
});

describe('getRunDeadlineAt', () => {
  it.each([
    [166, '2027-03-22', 'Antarctica/Troll'],
    [167, '2027-03-08', 'America/Los_Angeles'],
    [168, '2027-03-08', 'Asia/Kolkata'],
    [169, '2027-11-01', 'America/Los_Angeles'],
    [170, '2027-10-25', 'Antarctica/Troll'],
  ])('gives %d hours to the week %s in %s', (expectedHours, weekId, timeZone) => {
    const startsAt = getRunDeadlineAt(addWeeks(weekId, -1), timeZone);

    expect(differenceInHours(getRunDeadlineAt(weekId, timeZone), startsAt)).toBe(expectedHours);
  });

  it('is the instant at which getWeekId changes, in every time zone for a year', () => {
    const weekIds = Array.from({ length: 52 }, (_, index) => addWeeks(WEEK_ID, index));

    const mismatchedZones = Intl.supportedValuesOf('timeZone').filter((timeZone) =>
      weekIds.some((weekId) => {
        const deadline = getRunDeadlineAt(weekId, timeZone);
        return (
          getWeekId(subMilliseconds(deadline, 1), timeZone) !== weekId ||
          getWeekId(deadline, timeZone) !== addWeeks(weekId, 1)
        );
      }),
    );

    expect(mismatchedZones).toEqual([]);
  });
});

describe("a week's schedule", () => {
  it('opens on the Sunday before at 09:00 UTC', () => {
    expect(getOpensAt(WEEK_ID)).toEqual(new Date('2027-01-03T09:00:00Z'));
  });

  it('starts closing on the next Monday at 00:00 UTC', () => {
    expect(getClosingStartsAt(WEEK_ID)).toEqual(new Date('2027-01-11T00:00:00Z'));
  });

  it('closes on the next Monday at 12:00 UTC', () => {
    expect(getClosesAt(WEEK_ID)).toEqual(new Date('2027-01-11T12:00:00Z'));
  });
});

describe('isPastClosesAt', () => {
  it.each([
    [false, '2027-01-11T11:59:59.999Z'],
    [true, '2027-01-11T12:00:00Z'],
  ])('returns %s at %s', (expectedResult, now) => {
    expect(isPastClosesAt(WEEK_ID, new Date(now))).toBe(expectedResult);
  });
});

describe('getNextClosingWeekId', () => {
  it.each([
    ['2027-01-04', '2027-01-11T11:59:59.999Z'],
    ['2027-01-11', '2027-01-11T12:00:00Z'],
  ])('returns %s at %s', (expectedWeekId, now) => {
    expect(getNextClosingWeekId(new Date(now))).toBe(expectedWeekId);
  });
});

describe('getNextAssignmentWeekId', () => {
  it.each([
    ['2027-01-11', '2027-01-10T08:59:59.999Z'],
    ['2027-01-18', '2027-01-10T09:00:00Z'],
  ])('returns %s at %s', (expectedWeekId, now) => {
    expect(getNextAssignmentWeekId(new Date(now))).toBe(expectedWeekId);
  });
});

describe('addWeeks', () => {
  it.each([
    [1, '2026-12-28', '2027-01-04'],
    [-1, '2028-03-06', '2028-02-28'],
  ])('adds %d to %s and returns %s', (weekCount, weekId, expectedWeekId) => {
    expect(addWeeks(weekId, weekCount)).toBe(expectedWeekId);
  });
});

describe('getSeasonMonth', () => {
  it("returns the Monday's month for a week that spans two months", () => {
    expect(getSeasonMonth('2026-12-28')).toBe('2026-12');
  });
});
