import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRunSync } from '../../hooks/syncHooks';
import { createThemedStyles, radii, SCREEN_MARGIN, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { useLastSyncedLabels } from './useLastSyncedLabels';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isOffline, unsentRunCount } = useRunSync();
  const lastSynced = useLastSyncedLabels();
  if (!isOffline) {
    return null;
  }
  return (
    <View style={styles.banner} accessible role="status" aria-live="polite">
      <Icon name="cloud-offline" size={18} color="textOnFill" />
      <View style={styles.text}>
        <AppText variant="label" color="textOnFill">
          {lastSynced
            ? t('sync.offline.lastSynced', { time: lastSynced.full })
            : t('sync.offline.neverSynced')}
        </AppText>
        {unsentRunCount > 0 && (
          <AppText variant="footnote" color="textOnFill">
            {t('sync.unsentRuns', { count: unsentRunCount })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.notice,
    backgroundColor: palette.warning,
  },
  text: { flex: 1 },
}));
