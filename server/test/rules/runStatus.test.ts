import { describe, expect, it } from 'vitest';
import { scoreRun } from '../../src/rules/runStatus.js';
import { buildRunRecord, METERS_PER_MILE } from './runRecordFixtures.js';

function scoreTestRun({ isHidden = false, isDuplicate = false, isLate = false, ...fields } = {}) {
  return scoreRun(buildRunRecord(fields), { isHidden, isDuplicate, isLate });
}

describe('the one-mile minimum', () => {
  it.each([
    [1609, 'counted'],
    [1608, 'tooShort'],
  ])('classifies %d m as %s', (distanceMeters, expectedStatus) => {
    const run = scoreTestRun({ distanceMi: distanceMeters / METERS_PER_MILE, durationSec: 540 });

    expect(run.status).toBe(expectedStatus);
  });

  it.each([
    [0.9995, 'counted'],
    [0.999499, 'tooShort'],
  ])('rounds %d mi to three decimals and classifies it as %s', (distanceMi, expectedStatus) => {
    expect(scoreTestRun({ distanceMi, durationSec: 540 }).status).toBe(expectedStatus);
  });
});

describe('the pace limits', () => {
  it.each([
    [1, 180],
    [1, 1200],
    [2.01, 2412],
  ])('counts %d mi in %d s, which is exactly at a limit', (distanceMi, durationSec) => {
    expect(scoreTestRun({ distanceMi, durationSec }).status).toBe('counted');
  });

  it.each([179, 1201])('excludes a mile in %d s', (durationSec) => {
    expect(scoreTestRun({ distanceMi: 1, durationSec }).statusReason).toBe('paceOutOfRange');
  });
});

describe('the heart-rate flag', () => {
  it('flags a run under 80 bpm and under 600 s/mi', () => {
    const run = scoreTestRun({ distanceMi: 1, durationSec: 599, avgHeartRate: 79.9 });

    expect(run).toMatchObject({ status: 'flagged', statusReason: 'lowHeartRate' });
  });

  it('counts a run at 70 bpm and exactly 600 s/mi', () => {
    const run = scoreTestRun({ distanceMi: 1.12, durationSec: 672, avgHeartRate: 70 });

    expect(run).toMatchObject({ status: 'counted', rawScoreTenths: 1112 });
  });

  it.each([null, 80, 190])('counts the same score with avgHeartRate %s', (avgHeartRate) => {
    expect(scoreTestRun({ avgHeartRate })).toMatchObject({
      status: 'counted',
      rawScoreTenths: 1421,
    });
  });
});

describe('the order of exclusions', () => {
  it.each([
    ['hidden', null, { isHidden: true, isDuplicate: true }],
    ['ineligible', 'duplicate', { isDuplicate: true, isManualEntry: true }],
    ['ineligible', 'manualEntry', { isManualEntry: true, distanceMi: null }],
    ['ineligible', 'noDistance', { distanceMi: null, isLate: true }],
    ['tooShort', null, { distanceMi: 0.5, durationSec: 60 }],
    ['ineligible', 'paceOutOfRange', { durationSec: 300, avgHeartRate: 70 }],
    ['flagged', 'lowHeartRate', { avgHeartRate: 70, isLate: true }],
    ['ineligible', 'weekFinal', { isLate: true }],
    ['counted', null, {}],
  ])('returns %s with reason %s for %j', (status, statusReason, fields) => {
    expect(scoreTestRun(fields)).toMatchObject({ status, statusReason });
  });
});
