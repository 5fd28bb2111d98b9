import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS_BY_TONE, radii, spacing, usePalette, type Tone } from '../../theme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  /** `emphatic` is solid orange; the others are tints. */
  tone: Tone | 'emphatic';
}

const EMPHATIC_COLORS = { text: 'textOnFill', fill: 'primary' } as const;

export function Badge({ label, tone }: BadgeProps): ReactElement {
  const palette = usePalette();
  const { text, fill } = tone === 'emphatic' ? EMPHATIC_COLORS : COLORS_BY_TONE[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[fill] }]}>
      <AppText variant="tag" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingVertical: 3, paddingHorizontal: spacing.sm, borderRadius: radii.tag },
});
