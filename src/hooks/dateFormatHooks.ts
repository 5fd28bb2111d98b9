import { useLocales } from 'expo-localization';
import { createDateFormatters, type DateFormatters } from '../utils/dateFormat';
import { useUser } from './accountHooks';

// Constructing an Intl.DateTimeFormat is slow on Hermes, so components share the instances.
const formattersByKey = new Map<string, DateFormatters>();

/** Formats in the device's locale and the profile's time zone. */
export function useDateFormatters(): DateFormatters {
  const [{ languageTag }] = useLocales();
  const { timeZone } = useUser();
  return getDateFormatters(languageTag, timeZone);
}

function getDateFormatters(locale: string, timeZone: string): DateFormatters {
  const key = `${locale} ${timeZone}`;
  const formatters = formattersByKey.get(key) ?? createDateFormatters(locale, timeZone);
  formattersByKey.set(key, formatters);
  return formatters;
}
