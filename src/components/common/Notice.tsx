import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS_BY_TONE, radii, spacing, usePalette, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  /** Actions, shown under the text. */
  children?: ReactNode;
}

export function Notice({ tone, icon, title, message, children }: NoticeProps): ReactElement {
  const palette = usePalette();
  const { text, fill } = COLORS_BY_TONE[tone];
  return (
    <View style={[styles.notice, { backgroundColor: palette[fill] }]}>
      <View style={styles.row} accessible role={tone === 'error' ? 'alert' : undefined}>
        <Icon name={icon} color={text} />
        <View style={styles.text}>
          {title !== undefined && <AppText variant="rowTitle">{title}</AppText>}
          <AppText variant="footnote">{message}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.notice,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xs, justifyContent: 'center' },
});
