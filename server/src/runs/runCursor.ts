import { z } from 'zod';
import type { JsonRow } from '../db/jsonRows.js';
import { ApiError } from '../http/apiError.js';
import { weekIdSchema } from '../http/commonSchemas.js';
import type { RunRecord } from '../rules/runStatus.js';
import { runIdSchema } from './runSchemas.js';

/** The sort key of a page's last run. It stays valid when that run is deleted. */
export type RunCursor = Pick<RunRecord, 'weekId' | 'startAt' | 'id'>;

const cursorFieldsSchema = z.tuple([weekIdSchema, z.iso.datetime(), runIdSchema]);

export function encodeRunCursor({ weekId, startAt, id }: JsonRow<RunCursor>): string {
  return Buffer.from(JSON.stringify([weekId, startAt, id])).toString('base64url');
}

export function decodeRunCursor(cursor: string): RunCursor {
  try {
    const json = Buffer.from(cursor, 'base64url').toString();
    const [weekId, startAt, id] = cursorFieldsSchema.parse(JSON.parse(json));
    return { weekId, startAt: new Date(startAt), id };
  } catch (cause) {
    throw new ApiError('invalidRequest', 'query.cursor: must be the nextCursor of a page', {
      cause,
    });
  }
}
