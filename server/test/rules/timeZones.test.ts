import { describe, expect, it } from 'vitest';
import { findTimeZoneName } from '../../src/rules/timeZones.js';

describe('findTimeZoneName', () => {
  it.each([
    'UTC',
    'GMT',
    'Asia/Kolkata',
    'Asia/Calcutta',
    'Europe/Kyiv',
    'US/Pacific',
    'Etc/GMT+5',
  ])('returns %s unchanged', (name) => {
    expect(findTimeZoneName(name)).toBe(name);
  });

  it.each([
    [' asia/kolkata ', 'Asia/Kolkata'],
    ['AMERICA/PORT-AU-PRINCE', 'America/Port-au-Prince'],
    ['utc', 'UTC'],
  ])('spells %j as %s', (input, expectedName) => {
    expect(findTimeZoneName(input)).toBe(expectedName);
  });

  it.each(['', 'Mars/Olympus', '+05:30', 'IST', 'Factory', 'constructor', 'UTC\0'])(
    'returns null for %j',
    (input) => {
      expect(findTimeZoneName(input)).toBeNull();
    },
  );
});
