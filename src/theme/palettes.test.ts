import { COLORS_BY_TONE, darkPalette, lightPalette } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACES = ['background', 'surface', 'surfaceVariant', 'primaryTint'];
const GRADIENT_STOPS = ['gradientStart', 'gradientMiddle', 'gradientEnd'];
const GRADIENT_MARKS = ['textOnGradient', 'primaryOnGradient', 'opponentOnGradient'];

function buildPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...buildPairs(['textPrimary', 'textSecondary', 'textCaption'], SURFACES),
  ...buildPairs(['primaryText', 'successText', 'warningText', 'errorText'], SURFACES),
  ...buildPairs(['textPrimary', 'textSecondary'], ['trackBackground', 'outline']),
  ...buildPairs(['textPrimary'], ['successTint', 'warningTint', 'errorTint']),
  ...buildPairs(['textOnFill'], ['primary', 'warning']),
  ...buildPairs([...GRADIENT_MARKS, 'highlightOnGradient'], GRADIENT_STOPS),
  ...Object.values(COLORS_BY_TONE).map(({ text, fill }) => [text, fill]),
];

const GRAPHIC_PAIRS = [
  ...buildPairs(['chartMark', 'opponent'], ['surface', 'trackBackground']),
  ...buildPairs(['inputBoundary'], ['background', 'surface']),
  ...buildPairs(GRADIENT_MARKS, ['trackOnGradient']),
];

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('calculates the known contrast of #767676 on white', () => {
  expect(calculateContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, palette) => {
  it.each(TEXT_PAIRS)('meets WCAG AA for %s text on %s', (foreground, background) => {
    const contrast = calculateContrast(palette[foreground], palette[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(GRAPHIC_PAIRS)('meets WCAG AA for %s graphics on %s', (foreground, background) => {
    const contrast = calculateContrast(palette[foreground], palette[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
