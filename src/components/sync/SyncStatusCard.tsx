import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccessProblem, useHealthStoreName } from '../../hooks/healthHooks';
import { useManualSync, useRunSync } from '../../hooks/syncHooks';
import { getErrorMessage } from '../../i18n/errorMessages';
import { HealthReadError } from '../../services/sync/healthStoreRead';
import { spacing, type ColorName } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { Notice } from '../common/Notice';
import { Separator } from '../common/Separator';
import { useLastSyncedLabels } from './useLastSyncedLabels';

interface StatusRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

function StatusRow({ label, value, valueColor }: StatusRowProps): ReactElement {
  return (
    <View style={styles.row} accessible aria-label={`${label}: ${value}`}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="rowTitle" color={valueColor}>
        {value}
      </AppText>
    </View>
  );
}

export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation();
  const storeName = useHealthStoreName();
  const { healthAccess, syncError, unreadableWorkoutCount, unsentRunCount } = useRunSync();
  const accessProblem = useAccessProblem();
  const lastSynced = useLastSyncedLabels();
  const { startSync, isPending } = useManualSync();

  function getFailureMessage(): string | null {
    if (syncError instanceof HealthReadError) {
      return t('sync.help.status.readFailed', { storeName });
    }
    if (syncError) {
      return getErrorMessage(syncError);
    }
    return unreadableWorkoutCount > 0
      ? t('sync.help.status.unreadable', { count: unreadableWorkoutCount })
      : null;
  }

  const failureMessage = getFailureMessage();
  return (
    <Card>
      <CardHeader icon="sync" title={t('sync.help.status.title')} />
      <StatusRow
        label={storeName}
        value={t(`sync.help.access.${accessProblem ?? healthAccess ?? 'unknown'}`)}
        valueColor={accessProblem ? 'warningText' : undefined}
      />
      <Separator />
      <StatusRow
        label={t('sync.help.status.lastSync')}
        value={lastSynced?.full ?? t('sync.help.status.neverSynced')}
      />
      <Separator />
      <StatusRow
        label={t('sync.help.status.unsentRuns')}
        value={String(unsentRunCount)}
        valueColor={unsentRunCount > 0 ? 'warningText' : undefined}
      />
      {failureMessage !== null && (
        <Notice tone="warning" icon="alert-circle" message={failureMessage} />
      )}
      <Button
        label={t('sync.syncNow')}
        icon="refresh"
        variant={accessProblem ? 'tonal' : 'filled'}
        isCompact
        isBusy={isPending}
        onPress={startSync}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
