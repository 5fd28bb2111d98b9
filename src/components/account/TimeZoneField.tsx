import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { findTimeZoneOption } from '../../utils/timeZones';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { FormField } from '../form/FormField';
import { useInputStyles } from '../form/useInputStyles';
import { TimeZonePicker } from './TimeZonePicker';

interface TimeZoneFieldProps {
  /** An IANA name. */
  value: string;
  errorMessage?: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({ value, errorMessage, onChange }: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const label = t('profile.timeZone.label');
  const selectedOption = findTimeZoneOption(value);
  const title = selectedOption?.title ?? value;

  function closePicker(): void {
    setIsPickerVisible(false);
  }

  function selectTimeZone(timeZone: string): void {
    onChange(timeZone);
    closePicker();
  }

  return (
    <>
      <FormField label={label} hint={t('profile.timeZone.hint')} errorMessage={errorMessage}>
        <Touchable
          label={`${label}, ${title}`}
          onPress={() => setIsPickerVisible(true)}
          style={[inputStyles.box, styles.row, errorMessage !== undefined && inputStyles.invalid]}
        >
          <AppText style={[inputStyles.text, styles.title]}>{title}</AppText>
          <Icon name="chevron-down" color="textCaption" />
        </Touchable>
      </FormField>
      <Modal visible={isPickerVisible} animationType="fade" onRequestClose={closePicker}>
        {/* A modal is a separate native window, so its insets need their own provider. */}
        <SafeAreaProvider>
          <TimeZonePicker
            selectedOption={selectedOption}
            onSelect={selectTimeZone}
            onClose={closePicker}
          />
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
