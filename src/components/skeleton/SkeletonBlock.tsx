import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { usePalette } from '../../theme';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

/** By default, one line of text. */
export function SkeletonBlock({
  width = '100%',
  height = 14,
  borderRadius = 8,
}: SkeletonBlockProps): ReactElement {
  const palette = usePalette();
  return <View style={{ width, height, borderRadius, backgroundColor: palette.outline }} />;
}
