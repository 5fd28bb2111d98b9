import { RequestError } from '../services/api/requestError';
import { i18n } from '.';

/** The one mapping from a failure to text for the runner. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof RequestError ? error.code : 'unknown';
  // A newer server can send a code that this version of the catalog lacks.
  return i18n.t([`errors.${code}`, 'errors.unknown']);
}
