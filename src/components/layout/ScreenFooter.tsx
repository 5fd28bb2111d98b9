import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, SCREEN_MARGIN, spacing } from '../../theme';

interface ScreenFooterProps {
  children: ReactNode;
}

/** A screen's main actions, pinned under its scrolling content and above the keyboard. */
export function ScreenFooter({ children }: ScreenFooterProps): ReactElement {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = createThemedStyles((palette) => ({
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderTopColor: palette.separator,
  },
}));
