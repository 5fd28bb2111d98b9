import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SCREEN_MARGIN, spacing } from '../../theme';

/** A screen's scrolling column of cards. */
export function ScrollContent(
  props: Pick<ScrollViewProps, 'children' | 'refreshControl'>,
): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.xxxl,
  },
});
