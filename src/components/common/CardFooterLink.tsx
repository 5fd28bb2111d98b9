import type { ReactElement } from 'react';
import { createThemedStyles, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CardFooterLinkProps {
  label: string;
  onPress: () => void;
}

/** The last child of a Card. It extends over the card's padding to its edges. */
export function CardFooterLink({ label, onPress }: CardFooterLinkProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      <AppText variant="label" color="primaryText" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} color="textCaption" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.xl,
    marginBottom: -spacing.xl,
    paddingHorizontal: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: palette.separator,
  },
  label: { flex: 1 },
}));
