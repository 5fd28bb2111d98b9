import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasPassed } from '../../hooks/clockHooks';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import { useRunHiddenMutation } from '../../hooks/runHooks';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { Run } from '../../types/api';
import { playSuccessHaptic } from '../../utils/haptics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';

interface HideRunControlProps {
  run: Run;
}

/** Hides the run or counts it again. Either can be undone, so neither asks for confirmation. */
export function HideRunControl({ run }: HideRunControlProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatWeekdayTime } = useDateFormatters();
  const isWeekClosed = useHasPassed(run.closesAt);
  const mutation = useRunHiddenMutation(run.id);
  // Hiding a duplicate would also hide the copy that counts.
  if (run.statusReason === 'duplicate') {
    return null;
  }
  const isHidden = run.status === 'hidden';
  return (
    <>
      {mutation.error && <ErrorNotice message={getErrorMessage(mutation.error)} />}
      {!isWeekClosed && (
        <Button
          label={t(isHidden ? 'runs.visibility.unhide' : 'runs.visibility.hide')}
          variant={isHidden ? 'filled' : 'tonal'}
          icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
          isBusy={mutation.isPending}
          onPress={() => mutation.mutate({ isHidden: !isHidden }, { onSuccess: playSuccessHaptic })}
        />
      )}
      <AppText variant="footnote" color="textCaption" style={styles.note}>
        {isWeekClosed
          ? t('runs.visibility.weekClosed')
          : t('runs.visibility.deadline', { time: formatWeekdayTime(run.closesAt) })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
});
