import { describe, expect, it } from 'vitest';
import { calculateNextCheckAt } from '../../src/membership/recheckSchedule.js';

const FRIDAY_NOON = '2027-01-08T12:00:00Z';

function buildStatus({ expiresAt = '2027-02-08T12:00:00Z', ...fields } = {}) {
  return {
    state: 'active',
    expiresAt: new Date(expiresAt),
    needsAcknowledgement: false,
    ...fields,
  };
}

describe('calculateNextCheckAt', () => {
  it.each([
    ['a day later', {}, '2027-01-09T12:00:00Z'],
    ['at an earlier expiry', { expiresAt: '2027-01-08T18:30:00Z' }, '2027-01-08T18:30:00Z'],
    ['in 15 minutes during a renewal', { expiresAt: FRIDAY_NOON }, '2027-01-08T12:15:00Z'],
    [
      'in 15 minutes until it is acknowledged',
      { needsAcknowledgement: true },
      '2027-01-08T12:15:00Z',
    ],
    ['in an hour while it is pending', { state: 'pending' }, '2027-01-08T13:00:00Z'],
    [
      'a day later when it expired 119 days ago',
      { state: 'expired', expiresAt: '2026-09-11T06:00:00Z' },
      '2027-01-09T12:00:00Z',
    ],
  ])('rechecks a subscription %s', (_description, overrides, expectedCheckAt) => {
    const nextCheckAt = calculateNextCheckAt(buildStatus(overrides), new Date(FRIDAY_NOON));

    expect(nextCheckAt).toEqual(new Date(expectedCheckAt));
  });

  it.each(['active', 'expired'])(
    'rechecks an %s subscription three hours before team formation',
    (state) => {
      const nextCheckAt = calculateNextCheckAt(
        buildStatus({ state }),
        new Date('2027-01-09T12:00:00Z'),
      );

      expect(nextCheckAt).toEqual(new Date('2027-01-10T06:00:00Z'));
    },
  );

  it('does not repeat the check before team formation', () => {
    const nextCheckAt = calculateNextCheckAt(buildStatus(), new Date('2027-01-10T06:00:00Z'));

    expect(nextCheckAt).toEqual(new Date('2027-01-11T06:00:00Z'));
  });

  it.each([
    ['a cancelled pending purchase', { state: 'pendingCancelled' }],
    [
      'a subscription that expired 120 days ago',
      { state: 'expired', expiresAt: '2026-09-10T06:00:00Z' },
    ],
  ])('stops polling %s', (_description, overrides) => {
    expect(calculateNextCheckAt(buildStatus(overrides), new Date(FRIDAY_NOON))).toBeNull();
  });
});
