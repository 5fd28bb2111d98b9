import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/deviceHooks';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { LETTER_DISC_SIZE } from '../common/LetterDisc';

export function EmptySlotRow(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <View style={styles.row}>
      {!isNarrowLayout && <View style={styles.disc} />}
      <AppText color="textCaption">{t('matchup.roster.emptySlot')}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
  },
  disc: {
    width: LETTER_DISC_SIZE,
    height: LETTER_DISC_SIZE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.full,
    borderColor: palette.inputBoundary,
  },
}));
