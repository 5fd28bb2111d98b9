import type { RejectedRun, SyncedRun } from '../../types/api';
import { logError } from '../../utils/logError';
import type { UserStorage } from '../userStorage';

const STORAGE_KEY = 'syncState';
const FORMAT_VERSION = 1;

/** `invalidRequest` means that the server refused a batch that held only this run. */
export type RejectionCode = RejectedRun['code'] | 'invalidRequest';

export interface Rejection {
  id: string;
  startAt: string;
  code: RejectionCode;
  isDismissed: boolean;
}

/** Stored as one value, so `changeToken` is never saved without the changes that it covers. */
export interface SyncState {
  queuedRuns: SyncedRun[];
  queuedDeletionIds: string[];
  /** The version of each recent run that the server last answered. Only a different one is sent. */
  uploadedRuns: SyncedRun[];
  rejections: Rejection[];
  unreadableWorkoutIds: string[];
  /** Unreadable workouts that appeared together with a deletion. Deletions wait for them. */
  possibleReplacementIds: string[];
  changeToken: string | null;
  lastCompleteReadAt: string | null;
  lastSyncedAt: string | null;
}

export const INITIAL_SYNC_STATE: SyncState = {
  queuedRuns: [],
  queuedDeletionIds: [],
  uploadedRuns: [],
  rejections: [],
  unreadableWorkoutIds: [],
  possibleReplacementIds: [],
  changeToken: null,
  lastCompleteReadAt: null,
  lastSyncedAt: null,
};

function isInstant(value: unknown): boolean {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}

function isIdList(value: unknown): boolean {
  return Array.isArray(value) && value.every((id) => typeof id === 'string');
}

function isRunList(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.every(
      (run: Partial<SyncedRun> | null) => typeof run?.id === 'string' && isInstant(run.startAt),
    )
  );
}

const VALIDATORS_BY_FIELD: Record<keyof SyncState, (value: unknown) => boolean> = {
  queuedRuns: isRunList,
  queuedDeletionIds: isIdList,
  uploadedRuns: isRunList,
  rejections: isRunList,
  unreadableWorkoutIds: isIdList,
  possibleReplacementIds: isIdList,
  changeToken: (value) => value === null || typeof value === 'string',
  lastCompleteReadAt: (value) => value === null || isInstant(value),
  lastSyncedAt: (value) => value === null || isInstant(value),
};

function parseSyncState(json: string): SyncState {
  const { formatVersion, ...fields } = (JSON.parse(json) ?? {}) as Record<string, unknown>;
  if (formatVersion !== FORMAT_VERSION) {
    throw new SyntaxError(
      `formatVersion must be ${FORMAT_VERSION}, received ${String(formatVersion)}`,
    );
  }
  for (const [field, isValid] of Object.entries(VALIDATORS_BY_FIELD)) {
    if (!isValid(fields[field])) {
      throw new SyntaxError(`${field} of the stored sync state is malformed`);
    }
  }
  return fields as unknown as SyncState;
}

/** Android writes a row of any size, but cannot read one of more than 2 MB. */
function isPermanentReadError(error: unknown): boolean {
  return error instanceof SyntaxError || /row too big/i.test(String(error));
}

/**
 * A value that can never be read gives the initial state, and the next sync rebuilds the queue from
 * the health store. Any other storage failure rejects, so that an intact queue is not overwritten.
 */
export async function loadSyncState(storage: UserStorage): Promise<SyncState> {
  try {
    const json = await storage.getItem(STORAGE_KEY);
    return json === null ? INITIAL_SYNC_STATE : parseSyncState(json);
  } catch (error) {
    if (!isPermanentReadError(error)) {
      throw error;
    }
    logError('loadSyncState', error);
    return INITIAL_SYNC_STATE;
  }
}

export function saveSyncState(storage: UserStorage, state: SyncState): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify({ formatVersion: FORMAT_VERSION, ...state }));
}
