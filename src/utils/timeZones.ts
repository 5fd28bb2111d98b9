// Hermes has no Intl.supportedValuesOf, so the list of zones comes from a data package.
import { rawTimeZones } from '@vvo/tzdb';

export interface TimeZoneOption {
  /** The IANA name, such as "America/New_York". */
  name: string;
  /** Every IANA name, current or deprecated, that shows the same time in the same country. */
  aliases: string[];
  /** "New York, United States" */
  title: string;
  /** "Eastern Time" */
  subtitle: string;
  searchTerms: string[];
}

const TIME_ZONE_OPTIONS: TimeZoneOption[] = rawTimeZones
  .map((zone) => ({
    name: zone.name,
    aliases: zone.group,
    title: formatTitle(zone.name, zone.countryName),
    subtitle: zone.alternativeName,
    searchTerms: [
      ...zone.group,
      ...zone.mainCities,
      zone.countryName,
      zone.alternativeName,
      zone.abbreviation,
    ],
  }))
  .sort((first, second) => (first.title < second.title ? -1 : 1));

function formatTitle(timeZone: string, countryName: string): string {
  const cityName = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return cityName === countryName ? cityName : `${cityName}, ${countryName}`;
}

/** Lowercase words without accents or punctuation: "São_Paulo" gives ["sao", "paulo"]. */
function splitSearchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[\s_/,.-]+/);
}

/** The zones in which every word of `query` starts a word of a city, country or zone name. */
export function searchTimeZones(query: string): TimeZoneOption[] {
  const queryWords = splitSearchWords(query);
  return TIME_ZONE_OPTIONS.filter(({ searchTerms }) => {
    const zoneWords = splitSearchWords(searchTerms.join(' '));
    return queryWords.every((queryWord) => zoneWords.some((word) => word.startsWith(queryWord)));
  });
}

export function findTimeZoneOption(timeZone: string): TimeZoneOption | undefined {
  return (
    TIME_ZONE_OPTIONS.find(({ name }) => name === timeZone) ??
    TIME_ZONE_OPTIONS.find(({ aliases }) => aliases.includes(timeZone))
  );
}

function isTimeZoneSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** An older phone can lack a recent name, such as "Europe/Kyiv", and throws when it formats in it. */
export function findSupportedName({
  name,
  aliases,
}: Pick<TimeZoneOption, 'name' | 'aliases'>): string | undefined {
  return [name, ...aliases].find(isTimeZoneSupported);
}

/**
 * Returns `timeZone` or an alias that Intl supports, because a newer device may have saved it.
 * Returns undefined if there is none, for which Intl uses the device's time zone.
 */
export function resolveTimeZone(timeZone: string): string | undefined {
  return findSupportedName({
    name: timeZone,
    aliases: findTimeZoneOption(timeZone)?.aliases ?? [],
  });
}
