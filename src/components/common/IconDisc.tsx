import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS_BY_TONE, radii, usePalette, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'primary', size = 36 }: IconDiscProps): ReactElement {
  const palette = usePalette();
  const { text, fill } = COLORS_BY_TONE[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: palette[fill] }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
