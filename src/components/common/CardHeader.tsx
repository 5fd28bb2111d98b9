import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface CardHeaderProps {
  icon: IconName;
  title: string;
  accessory?: ReactNode;
}

export function CardHeader({ icon, title, accessory }: CardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Icon name={icon} size={16} color="primaryText" />
        <AppText variant="rowTitle" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  titleRow: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
