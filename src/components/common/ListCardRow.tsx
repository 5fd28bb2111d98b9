import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import { Separator } from './Separator';

interface ListCardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Rows of a virtualized list have no common parent, so each draws its own part of the card. */
export function ListCardRow({ isFirst, isLast, children }: ListCardRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
