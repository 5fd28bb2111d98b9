const MIN_GRAPHEME_COUNT = 2;
const MAX_GRAPHEME_COUNT = 24;

/** Allows the longest emoji (10 code points) but not combining marks that overflow the line. */
const MAX_CODE_POINTS_PER_GRAPHEME = 16;

/**
 * Matches a grapheme with no visible code point, such as a control or bidirectional character or
 * the blank Braille cell U+2800. A joiner in an emoji or a Persian word does not match, because it
 * is part of a visible grapheme.
 */
const INVISIBLE_GRAPHEME_PATTERN =
  /^[\p{Cc}\p{Cf}\p{Z}\p{Mn}\p{Default_Ignorable_Code_Point}\u2800]+$/u;

const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

interface DisplayNameViolation {
  code: 'displayNameTooShort' | 'displayNameTooLong' | 'displayNameInvalidCharacter';
  message: string;
}

export function normalizeDisplayName(input: string): string {
  return input
    .normalize('NFC')
    .trim()
    .replaceAll(/\p{Space_Separator}+/gu, ' ');
}

function isAllowedGrapheme(grapheme: string): boolean {
  return (
    grapheme === ' ' ||
    (grapheme.isWellFormed() &&
      !INVISIBLE_GRAPHEME_PATTERN.test(grapheme) &&
      [...grapheme].length <= MAX_CODE_POINTS_PER_GRAPHEME)
  );
}

/** Returns null for a valid name. `displayName` is a result of normalizeDisplayName. */
export function findDisplayNameViolation(displayName: string): DisplayNameViolation | null {
  const graphemes = Array.from(graphemeSegmenter.segment(displayName), ({ segment }) => segment);
  if (!graphemes.every(isAllowedGrapheme)) {
    return {
      code: 'displayNameInvalidCharacter',
      message:
        'displayName must not contain a control, bidirectional, invisible or malformed character',
    };
  }
  if (graphemes.length < MIN_GRAPHEME_COUNT) {
    return {
      code: 'displayNameTooShort',
      message: `displayName must have at least ${MIN_GRAPHEME_COUNT} characters, received ${graphemes.length}`,
    };
  }
  if (graphemes.length > MAX_GRAPHEME_COUNT) {
    return {
      code: 'displayNameTooLong',
      message: `displayName must have at most ${MAX_GRAPHEME_COUNT} characters, received ${graphemes.length}`,
    };
  }
  return null;
}
