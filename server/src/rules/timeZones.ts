import { tzOffset } from '@date-fns/tz';
import { getAllTimezones } from 'countries-and-timezones';

// Intl cannot supply the spelling: it turns Asia/Kolkata into Asia/Calcutta, and it accepts
// ambiguous abbreviations such as IST.
const IANA_NAME_BY_LOWERCASE_NAME = new Map(
  Object.keys(getAllTimezones({ deprecated: true })).map((name) => [name.toLowerCase(), name]),
);

/** Returns the IANA spelling of `input`, or null when the runtime has no offsets for such a zone. */
export function findTimeZoneName(input: string): string | null {
  const name = IANA_NAME_BY_LOWERCASE_NAME.get(input.trim().toLowerCase());
  return name && !Number.isNaN(tzOffset(name, new Date(0))) ? name : null;
}
