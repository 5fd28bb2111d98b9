import type { ErrorRequestHandler } from 'express';
import { ApiError, STATUS_BY_ERROR_CODE } from './apiError.js';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its body parser report a malformed request as an error with a 4xx status.
  if (error instanceof Error && 'status' in error && Number(error.status) < 500) {
    return new ApiError(error.status === 413 ? 'payloadTooLarge' : 'invalidRequest', error.message);
  }
  return new ApiError('internalError', 'The server failed to handle the request');
}

export const handleError: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const { code, message } = convertToApiError(error);
  const status = STATUS_BY_ERROR_CODE[code];
  if (status >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  response.status(status).json({ error: { code, message, requestId: request.id } });
};
