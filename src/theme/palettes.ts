/** Home's gradient card is dark in both appearances. */
const gradientCardColors = {
  gradientStart: '#644A33',
  gradientMiddle: '#553822',
  gradientEnd: '#291E17',
  textOnGradient: '#FFFFFF',
  primaryOnGradient: '#FFB088',
  opponentOnGradient: '#CBD5E1',
  highlightOnGradient: '#FFD98A',
  trackOnGradient: '#75604F',
};

export const lightPalette = {
  background: '#FAFAFA',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F1F1',
  trackBackground: '#E5E5E5',
  outline: '#E5E5E5',
  separator: '#F1F1F1',
  inputBoundary: '#8A8A8A',
  switchThumb: '#FFFFFF',
  backdrop: '#0000008C',

  textPrimary: '#111111',
  textSecondary: '#636363',
  textCaption: '#6B6B6B',

  /** A fill. Orange text and icons use primaryText. */
  primary: '#FF7A33',
  primaryText: '#B04300',
  primaryTint: '#FFF4EF',
  primaryOutline: '#FFDCC9',
  /** Text on a solid primary or warning fill. */
  textOnFill: '#111111',
  chartMark: '#D95B12',
  opponent: '#5B6B82',

  successText: '#047857',
  successTint: '#E9F9F4',
  warning: '#FFB84D',
  warningText: '#92400E',
  warningTint: '#FFF4E4',
  errorText: '#B91C1C',
  errorTint: '#FEEEEE',

  ...gradientCardColors,
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  background: '#050505',
  surface: '#121212',
  surfaceVariant: '#1E1E1E',
  trackBackground: '#1E1E1E',
  outline: '#2A2A2A',
  separator: '#1E1E1E',
  inputBoundary: '#6B6B6B',
  switchThumb: '#FFFFFF',
  backdrop: '#000000B3',

  textPrimary: '#F5F5F5',
  textSecondary: '#A3A3A3',
  textCaption: '#8A8A8A',

  primary: '#FF7A33',
  primaryText: '#FF7A33',
  primaryTint: '#251A15',
  primaryOutline: '#4A2A19',
  textOnFill: '#111111',
  chartMark: '#FF7A33',
  opponent: '#94A3B8',

  successText: '#34D399',
  successTint: '#15251F',
  warning: '#FFB84D',
  warningText: '#FFB84D',
  warningTint: '#2A2318',
  errorText: '#F87171',
  errorTint: '#291C1C',

  ...gradientCardColors,
};

/** The meaning of a badge or a notice. */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export const COLORS_BY_TONE: Record<Tone, { text: ColorName; fill: ColorName }> = {
  neutral: { text: 'textSecondary', fill: 'surfaceVariant' },
  primary: { text: 'primaryText', fill: 'primaryTint' },
  success: { text: 'successText', fill: 'successTint' },
  warning: { text: 'warningText', fill: 'warningTint' },
  error: { text: 'errorText', fill: 'errorTint' },
};
