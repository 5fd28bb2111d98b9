import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';

interface CardProps extends ViewProps {
  /** A `list` card has no padding and clips its rows. */
  variant?: 'plain' | 'tinted' | 'list';
}

export function Card({ variant = 'plain', style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, variant !== 'plain' && styles[variant], style]} {...viewProps} />
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: spacing.md,
    padding: spacing.xl,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  tinted: { borderColor: palette.primaryOutline, backgroundColor: palette.primaryTint },
  list: { gap: 0, padding: 0, overflow: 'hidden' },
}));
