import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

interface FeatureRowProps {
  icon: IconName;
  title: string;
  description: string;
}

export function FeatureRow({ icon, title, description }: FeatureRowProps): ReactElement {
  return (
    <View style={styles.row} accessible>
      <IconDisc icon={icon} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
