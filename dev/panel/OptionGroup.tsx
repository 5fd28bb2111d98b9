import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../src/components/common/AppText';
import { Touchable } from '../../src/components/common/Touchable';
import { createThemedStyles, radii, spacing } from '../../src/theme';

interface OptionGroupProps<Option> {
  label: string;
  options: readonly Option[];
  selectedOption: Option;
  onSelect: (option: Option) => void;
}

export function OptionGroup<Option extends string>({
  label,
  options,
  selectedOption,
  onSelect,
}: OptionGroupProps<Option>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <AppText variant="label" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={option}
          aria-checked={option === selectedOption}
          onPress={() => onSelect(option)}
          style={[styles.option, option === selectedOption && styles.selectedOption]}
        >
          <AppText variant="label" color={option === selectedOption ? 'textOnFill' : 'textPrimary'}>
            {option}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  label: { width: '100%' },
  option: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.notice,
    backgroundColor: palette.surfaceVariant,
  },
  selectedOption: { backgroundColor: palette.primary },
}));
