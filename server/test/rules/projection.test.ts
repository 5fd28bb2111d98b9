import { describe, expect, it } from 'vitest';
import { calculateProjection } from '../../src/rules/projection.js';

function buildRunner(bestRawTenths, earlierBestsTenths = []) {
  return { bestRawTenths, earlierBestsTenths };
}

describe('calculateProjection', () => {
  it('scores a runner without a run at baseline plus handicap', () => {
    const projection = calculateProjection(
      [buildRunner(0, [1400, 1500, 1600])],
      [buildRunner(1300)],
    );

    expect(projection).toEqual({ teamTotalTenths: 1900, opponentTotalTenths: 1300 });
  });

  it('keeps the actual score of a run that is below the baseline', () => {
    const projection = calculateProjection([buildRunner(1200, [1500])], [buildRunner(0, [1400])]);

    expect(projection).toEqual({ teamTotalTenths: 1200, opponentTotalTenths: 1400 });
  });

  it('counts the best four of actual and projected scores', () => {
    const runners = [
      ...[1500, 1500, 1500, 1200].map((score) => buildRunner(score)),
      buildRunner(0, [1400]),
    ];

    expect(calculateProjection(runners, []).teamTotalTenths).toBe(5900);
  });

  it('returns null when everyone has run', () => {
    expect(calculateProjection([buildRunner(1200, [1500])], [buildRunner(1300)])).toBeNull();
  });

  it('returns null when only newcomers have not run', () => {
    expect(calculateProjection([buildRunner(1200)], [buildRunner(0)])).toBeNull();
  });
});
