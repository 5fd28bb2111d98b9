import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { AppText } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { Card } from '../../src/components/common/Card';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../src/theme';
import { OptionGroup } from './OptionGroup';
import type { WorkoutDetails } from './panelActions';

interface WorkoutFormProps {
  onSubmit: (details: WorkoutDetails) => void;
}

const WORKOUT_KINDS = ['outdoor', 'treadmill', 'manualEntry'] as const;

/** Returns NaN unless `text` has the form m:ss. */
function parsePaceSec(text: string): number {
  const [, minutes, seconds] = /^(\d+):([0-5]\d)$/.exec(text.trim()) ?? [];
  return Number(minutes) * 60 + Number(seconds);
}

export function WorkoutForm({ onSubmit }: WorkoutFormProps): ReactElement {
  const styles = useStyles();
  const [distanceText, setDistanceText] = useState('3.4');
  const [paceText, setPaceText] = useState('9:00');
  const [heartRateText, setHeartRateText] = useState('150');
  const [kind, setKind] = useState<(typeof WORKOUT_KINDS)[number]>('outdoor');

  const distanceMi = Number(distanceText.replace(',', '.'));
  const details: WorkoutDetails = {
    type: kind === 'treadmill' ? 'treadmill' : 'outdoor',
    distanceMi,
    durationSec: Math.round(distanceMi * parsePaceSec(paceText)),
    avgHeartRate: Number(heartRateText) || null,
    isManualEntry: kind === 'manualEntry',
  };
  const isValid = details.durationSec > 0;
  const fields = [
    { label: 'Miles', value: distanceText, onChangeText: setDistanceText },
    { label: 'Pace per mile', value: paceText, onChangeText: setPaceText },
    { label: 'Heart rate', value: heartRateText, onChangeText: setHeartRateText },
  ];

  return (
    <Card>
      <View style={styles.fields}>
        {fields.map(({ label, ...inputProps }) => (
          <View key={label} style={styles.field}>
            <AppText variant="label" color="textSecondary">
              {label}
            </AppText>
            <TextInput
              aria-label={label}
              keyboardType="numbers-and-punctuation"
              style={styles.input}
              {...inputProps}
            />
          </View>
        ))}
      </View>
      <OptionGroup label="Kind" options={WORKOUT_KINDS} selectedOption={kind} onSelect={setKind} />
      <Button
        label="Record workout"
        isCompact
        isDisabled={!isValid}
        onPress={() => onSubmit(details)}
      />
      <AppText variant="footnote" color={isValid ? 'textSecondary' : 'errorText'}>
        {isValid
          ? 'This writes to the fake health store. Then sync: pull to refresh, or tap the sync time in the header.'
          : 'Enter a distance such as 3.1 and a pace such as 9:00.'}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1, gap: spacing.xs },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.notice,
    color: palette.textPrimary,
    backgroundColor: palette.surfaceVariant,
  },
}));
