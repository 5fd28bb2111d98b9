import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import type { RunsQuery } from '../../hooks/runHooks';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListCardRow } from '../common/ListCardRow';
import { fetchNextPageIfIdle, PagedListFooter } from '../common/PagedListFooter';
import { RejectedRunsNotice } from '../sync/RejectedRunsNotice';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { RunRow } from './RunRow';
import { WeekSectionHeader } from './WeekSectionHeader';
import { buildWeekSections } from './weekSections';

interface RunListProps {
  query: RunsQuery;
  /** Shown while the list has no runs. */
  placeholder: ReactElement;
}

export function RunList({ query, placeholder }: RunListProps): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const sections = useMemo(() => buildWeekSections(query.data?.pages ?? []), [query.data]);
  return (
    <SectionList
      sections={sections}
      keyExtractor={(run) => run.id}
      renderSectionHeader={({ section }) => (
        <WeekSectionHeader
          section={section}
          isFirst={section === sections[0]}
          isOutdated={query.isRefetchError}
        />
      )}
      renderItem={({ item: run, index, section }) => (
        <ListCardRow isFirst={index === 0} isLast={index === section.data.length - 1}>
          <RunRow run={run} />
        </ListCardRow>
      )}
      renderSectionFooter={({ section }) =>
        section.data.length === 0 ? (
          <Card>
            <AppText color="textSecondary">{t('runs.emptyWeek')}</AppText>
          </Card>
        ) : null
      }
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={<RejectedRunsNotice />}
      ListEmptyComponent={placeholder}
      ListFooterComponent={<PagedListFooter query={query} />}
      onEndReached={() => fetchNextPageIfIdle(query)}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xxxl },
});
