export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = {
  tag: 6,
  thumbnail: 10,
  notice: 14,
  card: 18,
  dialog: 24,
  full: 999,
} as const;

export const SCREEN_MARGIN = spacing.xl;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;
