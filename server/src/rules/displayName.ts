const MIN_GRAPHEME_COUNT = 2;
const MAX_GRAPHEME_COUNT = 24;

/** The longest emoji has 10 code points. Far more is a stack of accents that covers other rows. */
const MAX_CODE_POINTS_PER_GRAPHEME = 16;

/**
 * A control or bidirectional character is always a grapheme of its own, so this matches it. The
 * joiners in emoji and Persian words belong to a visible grapheme. U+2800 is the blank Braille cell.
 */
const INVISIBLE_GRAPHEME_PATTERN =
  /^[\p{Cc}\p{Cf}\p{Z}\p{Mn}\p{Default_Ignorable_Code_Point}\u2800]+$/u;

const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

export interface DisplayNameViolation {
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
