import { resolveTimeZone } from './timeZones';

type DateFormatter = (instant: string | number | Date) => string;

/** The examples are in en-US. */
export interface DateFormatters {
  /** "7:42 PM" */
  formatTime: DateFormatter;
  /** "Sun 11:59 PM" */
  formatWeekdayTime: DateFormatter;
  /** "Fri, Jan 8" */
  formatDay: DateFormatter;
  /** "March 8, 2027" */
  formatLongDate: DateFormatter;
  /** "Jan 4" */
  formatWeekId: (weekId: string) => string;
  /** "Jan 4, 2027" */
  formatWeekIdWithYear: (weekId: string) => string;
  /** "Monday, January 4" */
  formatLongWeekId: (weekId: string) => string;
}

export function createDateFormatters(locale: string, profileTimeZone: string): DateFormatters {
  const timeZone = resolveTimeZone(profileTimeZone);

  function createFormatter(options: Intl.DateTimeFormatOptions): DateFormatter {
    const format = new Intl.DateTimeFormat(locale, options);
    return (instant) => format.format(new Date(instant));
  }

  return {
    formatTime: createFormatter({ timeZone, hour: 'numeric', minute: '2-digit' }),
    formatWeekdayTime: createFormatter({
      timeZone,
      weekday: 'short',
      hour: 'numeric',
      minute: '2-digit',
    }),
    formatDay: createFormatter({ timeZone, weekday: 'short', month: 'short', day: 'numeric' }),
    formatLongDate: createFormatter({ timeZone, year: 'numeric', month: 'long', day: 'numeric' }),
    // A weekId is a calendar date, which Date parses as midnight UTC.
    formatWeekId: createFormatter({ timeZone: 'UTC', month: 'short', day: 'numeric' }),
    formatWeekIdWithYear: createFormatter({
      timeZone: 'UTC',
      year: 'numeric',
      month: 'short',
      day: 'numeric',
    }),
    formatLongWeekId: createFormatter({
      timeZone: 'UTC',
      weekday: 'long',
      month: 'long',
      day: 'numeric',
    }),
  };
}
