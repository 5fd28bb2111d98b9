import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Card } from '../common/Card';
import { LETTER_DISC_SIZE } from '../common/LetterDisc';
import { SkeletonBlock } from './SkeletonBlock';

interface SkeletonRowsProps {
  rowCount: number;
}

/** A group label and a card of rows, each with a disc, two lines and a score. */
export function SkeletonRows({ rowCount }: SkeletonRowsProps): ReactElement {
  return (
    <View style={styles.group}>
      <SkeletonBlock width="35%" />
      <Card style={styles.card}>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <SkeletonBlock
              width={LETTER_DISC_SIZE}
              height={LETTER_DISC_SIZE}
              borderRadius={radii.full}
            />
            <View style={styles.lines}>
              <SkeletonBlock width="50%" />
              <SkeletonBlock width="80%" height={10} />
            </View>
            <SkeletonBlock width={48} height={18} />
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, marginTop: spacing.sm },
  card: { gap: spacing.xl, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
