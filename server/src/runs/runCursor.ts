import { z } from 'zod';
import type { JsonRow } from '../db/jsonRows.js';
import { ApiError } from '../http/apiError.js';
import { hasStorableYear, weekIdSchema } from '../http/commonSchemas.js';
import type { RunRecord } from '../rules/runStatus.js';
import { runIdSchema } from './runSchemas.js';

/** The sort key of a page's last run. It stays valid when that run is deleted. */
export type RunCursor = JsonRow<Pick<RunRecord, 'weekId' | 'startAt' | 'id'>>;

const cursorFieldsSchema = z.tuple([
  weekIdSchema,
  z.iso.datetime({ precision: 3 }).refine(hasStorableYear),
  runIdSchema,
]);

export function encodeRunCursor({ weekId, startAt, id }: RunCursor): string {
  return Buffer.from(JSON.stringify([weekId, startAt, id])).toString('base64url');
}

export function decodeRunCursor(cursor: string): RunCursor {
  try {
    const json = Buffer.from(cursor, 'base64url').toString();
    const [weekId, startAt, id] = cursorFieldsSchema.parse(JSON.parse(json));
    return { weekId, startAt, id };
  } catch (cause) {
    throw new ApiError('invalidRequest', 'query.cursor: must be the nextCursor of a page', {
      cause,
    });
  }
}
