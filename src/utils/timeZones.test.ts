import { findSupportedName, findTimeZoneOption, searchTimeZones } from './timeZones';

it.each([
  ['sao paulo', 'America/Sao_Paulo'],
  ['São Paulo', 'America/Sao_Paulo'],
  [' NEW_york', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  ['Kolkata', 'Asia/Kolkata'],
  ['calcutta', 'Asia/Kolkata'],
  ['Mumbai', 'Asia/Kolkata'],
  ['İstanbul', 'Europe/Istanbul'],
  ['St. John’s, Canada', 'America/St_Johns'],
  ['japan', 'Asia/Tokyo'],
])('finds only one zone for "%s": %s', (query, expectedName) => {
  expect(searchTimeZones(query)).toMatchObject([{ name: expectedName }]);
});

it('lists every zone for a blank query', () => {
  expect(searchTimeZones('  ').length).toBeGreaterThan(300);
});

it('treats pattern characters in a query as text', () => {
  expect(searchTimeZones('(*')).toEqual([]);
});

it('finds the option of a deprecated zone name', () => {
  expect(findTimeZoneOption('Asia/Calcutta')).toMatchObject({ title: 'Kolkata, India' });
});

it("falls back to an alias when the runtime lacks a zone's name", () => {
  expect(findSupportedName({ name: 'Europe/Unknown', aliases: ['Europe/Kiev'] })).toBe(
    'Europe/Kiev',
  );
});

it('returns undefined when the runtime knows no name of a zone', () => {
  expect(findSupportedName({ name: 'Europe/Unknown', aliases: [] })).toBeUndefined();
});
