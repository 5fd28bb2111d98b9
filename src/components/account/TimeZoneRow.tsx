import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, spacing } from '../../theme';
import type { TimeZoneOption } from '../../utils/timeZones';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface TimeZoneRowProps {
  option: TimeZoneOption;
  isSelected: boolean;
  onPress: () => void;
}

export function TimeZoneRow({ option, isSelected, onPress }: TimeZoneRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      label={`${option.title}, ${option.subtitle}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="rowTitle">{option.title}</AppText>
        <AppText variant="footnote" color="textCaption">
          {option.subtitle}
        </AppText>
      </View>
      {isSelected && <Icon name="checkmark" color="primaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  text: { flex: 1 },
});
