import { i18n } from '../../i18n';
import type { Run, Units } from '../../types/api';
import {
  formatDistance,
  formatDuration,
  formatPace,
  formatPoints,
  MISSING_VALUE,
} from '../../utils/measurementFormat';

export type RunTag = 'best' | Run['status'];

type RunStatName = 'distance' | 'duration' | 'pace' | 'score' | 'heartRate';

interface RunStat {
  label: string;
  value: string;
}

export function getRunTag(run: Run): RunTag {
  return run.isBest ? 'best' : run.status;
}

function formatRunStat(run: Run, statName: RunStatName, units: Units): string | null {
  switch (statName) {
    case 'distance':
      return run.distanceMi === null ? null : formatDistance(run.distanceMi, units);
    case 'duration':
      return formatDuration(run.durationSec);
    case 'pace':
      return run.paceSecPerMi === null ? null : formatPace(run.paceSecPerMi, units);
    case 'score':
      return run.status === 'counted' && run.rawScore !== null ? formatPoints(run.rawScore) : null;
    case 'heartRate':
      // Rounded down, so that a run flagged for being under 80 bpm never reads 80.
      return run.avgHeartRate === null
        ? null
        : i18n.t('runs.detail.heartRate', { bpm: Math.floor(run.avgHeartRate) });
  }
}

export function buildRunStats(
  run: Run,
  statNames: readonly RunStatName[],
  units: Units,
): RunStat[] {
  return statNames.map((statName) => ({
    label: i18n.t(`runs.stats.${statName}`),
    value: formatRunStat(run, statName, units) ?? MISSING_VALUE,
  }));
}
