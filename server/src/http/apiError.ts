import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  displayNameTooShort: 400,
  displayNameTooLong: 400,
  displayNameInvalidCharacter: 400,
  unknownTimeZone: 400,
  unauthenticated: 401,
  accountDeleted: 401,
  invalidIdentityToken: 401,
  membershipRequired: 403,
  notFound: 404,
  weekClosed: 409,
  purchaseOwnedByAnotherAccount: 409,
  payloadTooLarge: 413,
  invalidPurchase: 422,
  rateLimited: 429,
  internalError: 500,
  serviceUnavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
      message: z.string(),
      requestId: z.string(),
    }),
  })
  .meta({ id: 'ErrorResponse' });

/** An expected failure. Its code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
