import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseOutageError } from '../db/outageErrors.js';
import { ApiError, STATUS_BY_ERROR_CODE } from './apiError.js';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isDatabaseOutageError(error)) {
    return new ApiError('serviceUnavailable', 'The database is unavailable');
  }
  // Express and its body parsers report a malformed request as an error with a 4xx status.
  if (error instanceof Error && 'status' in error && Number(error.status) < 500) {
    return 'limit' in error
      ? new ApiError('payloadTooLarge', `The body must be at most ${Number(error.limit)} bytes`)
      : new ApiError('invalidRequest', error.message);
  }
  return new ApiError('internalError', 'The server failed to handle the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { code, message } = convertToApiError(error);
    const { requestId } = response.locals;
    const status = STATUS_BY_ERROR_CODE[code];
    if (status >= 500) {
      logger.error({ requestId, err: error }, 'request failed');
    }
    response.locals.errorCode = code;
    response.status(status).json({ error: { code, message, requestId } });
  };
}
