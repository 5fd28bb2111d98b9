import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

interface GroupLabelProps {
  title: string;
  accessory?: ReactNode;
}

export function GroupLabel({ title, accessory }: GroupLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="groupLabel" color="textCaption" role="heading" style={styles.title}>
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  title: { flex: 1 },
});
