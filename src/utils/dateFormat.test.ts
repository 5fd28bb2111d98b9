import { createDateFormatters } from './dateFormat';

/** Friday evening in New York, and already Saturday in UTC. */
const INSTANT = '2027-01-09T00:42:00Z';

const newYorkFormatters = createDateFormatters('en-US', 'America/New_York');

// ICU versions differ in the kind of space that precedes "PM".
it.each([
  ['formatTime', /^7:42\sPM$/],
  ['formatWeekdayTime', /^Fri 7:42\sPM$/],
  ['formatDay', /^Fri, Jan 8$/],
  ['formatLongDate', /^January 8, 2027$/],
])("%s formats an instant in the profile's time zone", (formatterName, expectedPattern) => {
  expect(newYorkFormatters[formatterName](INSTANT)).toMatch(expectedPattern);
});

it.each([
  ['formatWeekId', 'Jan 4'],
  ['formatWeekIdWithYear', 'Jan 4, 2027'],
  ['formatLongWeekId', 'Monday, January 4'],
])('%s keeps the Monday in a time zone west of UTC', (formatterName, expectedText) => {
  expect(newYorkFormatters[formatterName]('2027-01-04')).toBe(expectedText);
});

it('applies daylight saving time', () => {
  expect(newYorkFormatters.formatTime('2027-07-05T12:00:00Z')).toMatch(/^8:00\sAM$/);
});

it("uses the locale's 24-hour clock", () => {
  expect(createDateFormatters('de-DE', 'America/New_York').formatTime(INSTANT)).toBe('19:42');
});

it("uses the locale's order of day and month", () => {
  expect(createDateFormatters('en-GB', 'Europe/London').formatLongDate(INSTANT)).toBe(
    '9 January 2027',
  );
});

it("uses the runtime's own time zone when it lacks the profile's", () => {
  const runtimeTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const expectedTime = createDateFormatters('en-US', runtimeTimeZone).formatTime(INSTANT);

  expect(createDateFormatters('en-US', 'Europe/Unknown').formatTime(INSTANT)).toBe(expectedTime);
});
