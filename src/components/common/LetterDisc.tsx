import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, usePalette, type ColorName } from '../../theme';
import { AppText } from './AppText';

interface LetterDiscProps {
  letter: string;
  colors: { text: ColorName; fill: ColorName };
}

export const LETTER_DISC_SIZE = 36;

export function LetterDisc({ letter, colors }: LetterDiscProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.disc, { backgroundColor: palette[colors.fill] }]}>
      <AppText variant="rowTitle" color={colors.text} maxFontSizeMultiplier={1.3}>
        {letter}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: LETTER_DISC_SIZE,
    height: LETTER_DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
