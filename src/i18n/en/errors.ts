import type { RequestErrorCode } from '../../services/api/requestError';

export const errors = {
  unknown: 'Something went wrong. Please try again.',
  unreachable: "Can't reach Relay Five. Check your connection and try again.",
  invalidRequest: "Relay Five couldn't accept that. Check for an app update and try again.",
  displayNameTooShort: 'Use at least 2 characters.',
  displayNameTooLong: 'Use 24 characters or fewer.',
  displayNameInvalidCharacter:
    'This name contains an invisible control character. Please type it again.',
  unknownTimeZone: "We don't recognize that time zone. Pick one from the list.",
  unauthenticated: 'Your session has ended. Please sign in again.',
  accountDeleted: 'This account has been deleted.',
  invalidIdentityToken: "We couldn't confirm your sign-in. Please try again.",
  membershipRequired: 'You need a membership to take part in the league.',
  notFound: 'This is no longer available.',
  weekClosed: 'That week has closed, so its runs can no longer be changed.',
  purchaseOwnedByAnotherAccount:
    'This subscription belongs to another Relay Five account. Choose Restore to move it to this one.',
  payloadTooLarge: 'That was too much to send at once. Please try again.',
  invalidPurchase: "The store couldn't confirm this purchase.",
  rateLimited: 'Too many requests. Wait a minute and try again.',
  internalError: 'Something went wrong on our side. Please try again.',
  serviceUnavailable: 'Relay Five is briefly unavailable. Try again in a moment.',
} as const satisfies Record<RequestErrorCode | 'unknown', string>;
