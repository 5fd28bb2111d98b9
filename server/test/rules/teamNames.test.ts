import { describe, expect, it } from 'vitest';
import { generateTeamNames } from '../../src/rules/teamNames.js';

function listNames(seasonMonth, nameCount, usedNames = []) {
  const names = generateTeamNames(seasonMonth, new Set(usedNames));
  return Array.from({ length: nameCount }, () => names.next().value);
}

describe('generateTeamNames', () => {
  it('yields 20,000 distinct names in one month', () => {
    expect(new Set(listNames('2027-01', 20_000)).size).toBe(20_000);
  });

  it('yields 4,000 two-word names before it adds a number', () => {
    const names = listNames('2027-01', 4001);

    expect(names.findIndex((name) => !/^[A-Z][a-z]+ [A-Z][a-z]+$/.test(name))).toBe(4000);
  });

  it('repeats no word in a league of 20 teams', () => {
    const words = listNames('2027-01', 20).flatMap((name) => name.split(' '));

    expect(new Set(words).size).toBe(40);
  });

  it('repeats no name within a year in a league of 20 teams', () => {
    const seasonMonths = Array.from(
      { length: 12 },
      (_, monthIndex) => `2027-${String(monthIndex + 1).padStart(2, '0')}`,
    );

    const names = seasonMonths.flatMap((seasonMonth) => listNames(seasonMonth, 20));

    expect(new Set(names).size).toBe(240);
  });

  it('skips the names in usedNames', () => {
    const [firstName, secondName, thirdName] = listNames('2027-01', 3);

    expect(listNames('2027-01', 2, [secondName])).toEqual([firstName, thirdName]);
  });
});
