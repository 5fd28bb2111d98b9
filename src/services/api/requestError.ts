import type { ServerErrorCode } from '../../types/api';

/** `unreachable` covers a network failure, a timeout and a response that is not the server's. */
export type RequestErrorCode = ServerErrorCode | 'unreachable';

const TRANSIENT_ERROR_CODES: readonly RequestErrorCode[] = [
  'unreachable',
  'rateLimited',
  'internalError',
  'serviceUnavailable',
];

export class RequestError extends Error {
  readonly code: RequestErrorCode;
  /** From the Retry-After header. */
  readonly retryAfterMs: number | null;

  constructor(code: RequestErrorCode, message: string, retryAfterMs: number | null = null) {
    super(message);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof RequestError && TRANSIENT_ERROR_CODES.includes(error.code);
}
