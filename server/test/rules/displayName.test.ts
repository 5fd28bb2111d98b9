import { describe, expect, it } from 'vitest';
import { findDisplayNameViolation, normalizeDisplayName } from '../../src/rules/displayName.js';

const FAMILY_EMOJI = '👨\u200D👩\u200D👧\u200D👦';
const SCOTLAND_FLAG = '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}';

describe('normalizeDisplayName', () => {
  it.each([
    ['trims outer whitespace', ' \tAnn Lee\n', 'Ann Lee'],
    ['collapses inner spaces of any kind', 'Ann \u00A0\u3000Lee', 'Ann Lee'],
    ['composes accents', 'Jose\u0301', 'Jos\u00E9'],
  ])('%s', (_description, input, expectedName) => {
    expect(normalizeDisplayName(input)).toBe(expectedName);
  });
});

describe('findDisplayNameViolation', () => {
  it.each([
    ['an accent', 'José'],
    ['two Chinese characters', '李明'],
    ['an apostrophe', "O'Neil"],
    ['Devanagari vowel signs', 'लक्ष्मी शर्मा'],
    ['Burmese vowel signs', 'အောင်ကျော်'],
    ['a Persian non-joiner', 'علی\u200Cرضا'],
    ['a flag with tag characters', `Ian ${SCOTLAND_FLAG}`],
    ['24 joined emoji', FAMILY_EMOJI.repeat(24)],
  ])('accepts %s', (_description, displayName) => {
    expect(findDisplayNameViolation(displayName)).toBeNull();
  });

  it.each(['', 'A', FAMILY_EMOJI])('reports %j as too short', (displayName) => {
    expect(findDisplayNameViolation(displayName).code).toBe('displayNameTooShort');
  });

  it('reports 25 characters as too long', () => {
    expect(findDisplayNameViolation('a'.repeat(25))).toEqual({
      code: 'displayNameTooLong',
      message: 'displayName must have at most 24 characters, received 25',
    });
  });

  it.each([
    ['NUL', 'Ann\0'],
    ['a line break', 'Ann\nLee'],
    ['a line separator', 'Ann\u2028Lee'],
    ['a bidirectional override', 'Ann\u202ELee'],
    ['a bidirectional isolate', 'Ann\u2067Lee'],
    ['one letter and a zero-width space', 'A\u200B'],
    ['only joiners', '\u200D\u200C'],
    ['only Hangul fillers', '\u3164\u3164'],
    ['only blank Braille cells', '\u2800\u2800'],
    ['a lone surrogate', 'Ann\uD83D'],
    ['30 accents on one letter', `Ann${'\u0301'.repeat(30)}`],
  ])('reports an invalid character for %s', (_description, displayName) => {
    expect(findDisplayNameViolation(displayName).code).toBe('displayNameInvalidCharacter');
  });
});
