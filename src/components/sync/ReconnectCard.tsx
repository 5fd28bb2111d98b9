import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HealthAccess } from '../../adapters/health/healthReader';
import { useAdapters } from '../../hooks/contextHooks';
import { useAccessProblem, useHealthStoreName } from '../../hooks/healthHooks';
import { useRunSync } from '../../hooks/syncHooks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ErrorNotice } from '../common/ErrorNotice';
import { IconDisc } from '../common/IconDisc';

interface ReconnectCardProps {
  hasHelpLink?: boolean;
}

/** Says why no runs can be read, and leads to where the runner can change that. */
export function ReconnectCard({ hasHelpLink = true }: ReconnectCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { healthReader } = useAdapters();
  const storeName = useHealthStoreName();
  const { syncNow } = useRunSync();
  const problem = useAccessProblem();
  const reconnectMutation = useMutation({
    mutationFn: (access: HealthAccess): Promise<unknown> =>
      access === 'notRequested' ? healthReader.requestAccess() : healthReader.openSettings(access),
    onSuccess: () => void syncNow(),
  });
  if (problem === null) {
    return null;
  }

  return (
    <Card>
      <View style={styles.header}>
        <IconDisc icon="heart-dislike" tone="warning" />
        <AppText variant="heading" role="heading" style={styles.title}>
          {t(`sync.reconnect.${problem}.title`, { storeName })}
        </AppText>
      </View>
      <AppText color="textSecondary">
        {t(`sync.reconnect.${problem}.message`, { storeName })}
      </AppText>
      {reconnectMutation.isError && <ErrorNotice message={t('sync.reconnect.actionFailed')} />}
      <View style={hasHelpLink && styles.actionsWithLink}>
        <Button
          label={t(`sync.reconnect.${problem}.action`, { storeName })}
          isCompact
          isBusy={reconnectMutation.isPending}
          onPress={() =>
            problem === 'noConsent'
              ? navigation.navigate('HealthSettings')
              : reconnectMutation.mutate(problem)
          }
        />
        {hasHelpLink && (
          <Button
            label={t('sync.help.title')}
            variant="text"
            isCompact
            onPress={() => navigation.navigate('SyncHelp')}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  actionsWithLink: { marginBottom: -spacing.md },
});
