import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { findSupportedName, searchTimeZones, type TimeZoneOption } from '../../utils/timeZones';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { Separator } from '../common/Separator';
import { TextField } from '../form/TextField';
import { ScreenFrame } from '../layout/ScreenFrame';
import { TimeZoneRow } from './TimeZoneRow';

interface TimeZonePickerProps {
  selectedOption: TimeZoneOption | undefined;
  onSelect: (timeZone: string) => void;
  onClose: () => void;
}

export function TimeZonePicker({
  selectedOption,
  onSelect,
  onClose,
}: TimeZonePickerProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const matches = searchTimeZones(query);
  const options = [
    ...matches.filter((option) => option === selectedOption),
    ...matches.filter((option) => option !== selectedOption),
  ];

  function changeQuery(text: string): void {
    setQuery(text);
    setErrorMessage(undefined);
  }

  function selectOption(option: TimeZoneOption): void {
    const timeZone = findSupportedName(option);
    if (timeZone) {
      onSelect(timeZone);
    } else {
      setErrorMessage(t('profile.timeZone.unsupported'));
    }
  }

  return (
    <ScreenFrame>
      <View style={styles.header}>
        <AppText variant="title" role="heading">
          {t('profile.timeZone.label')}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <View style={styles.search}>
        <TextField
          label={t('profile.timeZone.search')}
          errorMessage={errorMessage}
          value={query}
          onChangeText={changeQuery}
          autoFocus
          clearButtonMode="while-editing"
          enterKeyHint="search"
        />
      </View>
      <FlatList
        data={options}
        keyExtractor={(option) => option.name}
        renderItem={({ item: option }) => (
          <TimeZoneRow
            option={option}
            isSelected={option === selectedOption}
            onPress={() => selectOption(option)}
          />
        )}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('profile.timeZone.noMatchTitle')}
            message={t('profile.timeZone.noMatchMessage')}
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
    paddingLeft: SCREEN_MARGIN,
  },
  search: { paddingHorizontal: SCREEN_MARGIN },
});
