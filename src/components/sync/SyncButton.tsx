import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccessProblem } from '../../hooks/healthHooks';
import { useManualSync, useRunSync } from '../../hooks/syncHooks';
import { spacing, type ColorName } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useLastSyncedLabels } from './useLastSyncedLabels';

interface SyncSummary {
  text: string;
  icon: IconName;
  color: ColorName;
}

function useSyncSummary(isManualSyncPending: boolean): SyncSummary {
  const { t } = useTranslation();
  const { isSyncing, isOffline, syncError, unreadableWorkoutCount } = useRunSync();
  const accessProblem = useAccessProblem();
  const lastSynced = useLastSyncedLabels();
  if (isSyncing || isManualSyncPending) {
    return { text: t('sync.button.syncing'), icon: 'sync', color: 'textSecondary' };
  }
  if (isOffline) {
    return { text: t('sync.button.offline'), icon: 'refresh', color: 'textSecondary' };
  }
  if (accessProblem || syncError || unreadableWorkoutCount > 0) {
    return { text: t('sync.button.notSynced'), icon: 'alert-circle', color: 'warningText' };
  }
  if (!lastSynced) {
    return { text: t('sync.syncNow'), icon: 'refresh', color: 'textSecondary' };
  }
  const text = t('sync.button.synced', { time: lastSynced.short });
  return { text, icon: 'checkmark-circle', color: 'textSecondary' };
}

/** A header accessory that shows the latest sync and starts another. */
export function SyncButton(): ReactElement {
  const { t } = useTranslation();
  const { startSync, isPending } = useManualSync();
  const { text, icon, color } = useSyncSummary(isPending);
  return (
    <Touchable
      label={t('sync.button.label', { status: text })}
      aria-busy={isPending}
      onPress={startSync}
      style={styles.button}
    >
      <Icon name={icon} size={14} color={color} />
      <AppText variant="footnote" color={color} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
