import {
  aggregateRecord,
  ExerciseSegmentType,
  readRecords,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

/** The library types `metadata` as optional, but every record that is read has it. */
export type ExerciseSession = RecordResult<'ExerciseSession'> & {
  metadata: { id: string; dataOrigin: string };
};

interface Interval {
  startTime: string;
  endTime: string;
}

const INACTIVE_SEGMENT_TYPES: readonly number[] = [
  ExerciseSegmentType.PAUSE,
  ExerciseSegmentType.REST,
];

export async function readAllRecords<Type extends RecordType>(
  recordType: Type,
  options: ReadRecordsOptions,
): Promise<RecordResult<Type>[]> {
  const { records, pageToken } = await readRecords(recordType, options);
  // The last page's token is null or an empty string.
  return pageToken
    ? [...records, ...(await readAllRecords(recordType, { ...options, pageToken }))]
    : records;
}

function calculateElapsedMs({ startTime, endTime }: Interval): number {
  return Date.parse(endTime) - Date.parse(startTime);
}

/** Health Connect rejects segments that overlap each other or lie outside their session. */
export function calculateActiveDurationSec(session: ExerciseSession): number {
  const inactiveMs = (session.segments ?? [])
    .filter(({ segmentType }) => INACTIVE_SEGMENT_TYPES.includes(segmentType))
    .reduce((totalMs, segment) => totalMs + calculateElapsedMs(segment), 0);
  return (calculateElapsedMs(session) - inactiveMs) / 1000;
}

/** Matches only the session's `dataOrigin`. Another origin's records would count the run twice. */
function buildSessionFilter({
  startTime,
  endTime,
  metadata,
}: ExerciseSession): Pick<ReadRecordsOptions, 'timeRangeFilter' | 'dataOriginFilter'> {
  return {
    timeRangeFilter: { operator: 'between', startTime, endTime },
    dataOriginFilter: [metadata.dataOrigin],
  };
}

/** Counts each instant of the session once, and prorates a record that is only partly counted. */
function sumDistanceMeters(records: RecordResult<'Distance'>[], session: Interval): number {
  const sortedRecords = [...records].sort(
    (a, b) =>
      Date.parse(a.startTime) - Date.parse(b.startTime) ||
      calculateElapsedMs(b) - calculateElapsedMs(a),
  );
  let totalMeters = 0;
  let countedUntilMs = Date.parse(session.startTime);
  for (const record of sortedRecords) {
    const startMs = Math.max(Date.parse(record.startTime), countedUntilMs);
    const endMs = Math.min(Date.parse(record.endTime), Date.parse(session.endTime));
    if (endMs > startMs) {
      totalMeters += record.distance.inMeters * ((endMs - startMs) / calculateElapsedMs(record));
      countedUntilMs = endMs;
    }
  }
  return totalMeters;
}

export async function readDistanceMeters(session: ExerciseSession): Promise<number> {
  const filter = buildSessionFilter(session);
  const { DISTANCE } = await aggregateRecord({ recordType: 'Distance', ...filter });
  // The aggregate can be empty although the records exist.
  return DISTANCE.inMeters || sumDistanceMeters(await readAllRecords('Distance', filter), session);
}

export async function readAverageHeartRate(session: ExerciseSession): Promise<number> {
  const filter = buildSessionFilter(session);
  return (await aggregateRecord({ recordType: 'HeartRate', ...filter })).BPM_AVG;
}
