import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import { AppText } from './AppText';

interface StatRowProps {
  stats: readonly { label: string; value: string }[];
}

export function StatRow({ stats }: StatRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.separator} />}
          <View style={styles.cell} accessible aria-label={`${label}: ${value}`}>
            <AppText variant="statistic" numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </AppText>
            <AppText variant="caption" color="textCaption" style={styles.label}>
              {label}
            </AppText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1, alignSelf: 'flex-start', alignItems: 'center', gap: spacing.xs },
  label: { textAlign: 'center' },
  separator: { width: 1, height: 28, backgroundColor: palette.outline },
}));
