import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import { usePalette, type ColorName } from '../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers, so the adjacent text or the parent control needs the label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactElement {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
