import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { typography, usePalette, type ColorName, type TextVariant } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const LARGE_FONT_SIZE = 28;

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      // Text that is already large grows less with the system's text size, so that it still fits.
      maxFontSizeMultiplier={typography[variant].fontSize >= LARGE_FONT_SIZE ? 1.2 : 2}
      style={[typography[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
}
