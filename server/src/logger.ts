import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

const DATA_EXCEPTION_SQLSTATE_CLASS = '22';

/**
 * Copies only known fields, because libraries attach user data to their errors: pg the failing row
 * in `detail`, body-parser the request in `body`, and jose a token's claims in `payload`.
 */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const isValueInMessage =
    error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_SQLSTATE_CLASS);
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: isValueInMessage ? 'PostgreSQL rejected a value' : error.message,
    stack: error.stack?.match(/(?<=^ +at ).*/gm),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Writes JSON lines, by default to standard output. Log an error as `{ err: error }`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
