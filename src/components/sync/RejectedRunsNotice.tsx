import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import { useRunSync } from '../../hooks/syncHooks';
import { spacing } from '../../theme';
import { logError } from '../../utils/logError';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface RejectedRunsNoticeProps {
  /** When false, the notice also lists the rejections that the runner has dismissed. */
  isDismissible?: boolean;
}

const MAX_LINE_COUNT = 3;

export function RejectedRunsNotice({
  isDismissible = true,
}: RejectedRunsNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatters();
  const { rejections, dismissRejections } = useRunSync();
  const visibleRejections = rejections.filter(({ isDismissed }) => !(isDismissible && isDismissed));
  if (visibleRejections.length === 0) {
    return null;
  }

  const lines: string[] = visibleRejections.slice(0, MAX_LINE_COUNT).map(({ startAt, code }) =>
    t('sync.rejected.line', {
      day: formatDay(startAt),
      // A newer server can send a code that this version of the catalog lacks.
      reason: t([`sync.rejected.reasons.${code}`, 'sync.rejected.reasons.unknown']),
    }),
  );
  if (visibleRejections.length > MAX_LINE_COUNT) {
    lines.push(t('sync.rejected.more', { count: visibleRejections.length - MAX_LINE_COUNT }));
  }

  function dismissNotice(): void {
    dismissRejections().catch((error) => logError('dismissRejections', error));
  }

  return (
    <Notice
      tone="warning"
      icon="alert-circle"
      title={t('sync.rejected.title', { count: visibleRejections.length })}
      message={lines.join('\n')}
    >
      {isDismissible && (
        <View style={styles.dismissButton}>
          <Button
            label={t('sync.rejected.dismiss')}
            variant="text"
            isCompact
            onPress={dismissNotice}
          />
        </View>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  dismissButton: { alignSelf: 'flex-end', marginVertical: -spacing.md, marginRight: -spacing.lg },
});
