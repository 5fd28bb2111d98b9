import { parseTrialPeriod } from './trialPeriod';

describe('parseTrialPeriod', () => {
  it.each([
    ['P2M', 1, { unit: 'month', count: 2 }],
    ['P1M', 2, { unit: 'month', count: 2 }],
    ['P1Y', 1, { unit: 'year', count: 1 }],
    ['P2W', 1, { unit: 'week', count: 2 }],
    ['P3D', 1, { unit: 'day', count: 3 }],
    ['P8W4D', 1, { unit: 'day', count: 60 }],
  ])('parses %s with periodCount %i', (isoPeriod, periodCount, expectedPeriod) => {
    expect(parseTrialPeriod(isoPeriod, periodCount)).toEqual(expectedPeriod);
  });

  it.each(['P', '2 months', 'P1M3D'])('rejects %s', (isoPeriod) => {
    expect(() => parseTrialPeriod(isoPeriod, 1)).toThrow(`received ${isoPeriod}`);
  });
});
