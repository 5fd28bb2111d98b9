import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, spacing } from '../../theme';
import type { HistoryWeek } from '../../types/api';
import { GroupLabel } from '../common/GroupLabel';
import { ListCardRow } from '../common/ListCardRow';
import { fetchNextPageIfIdle, PagedListFooter } from '../common/PagedListFooter';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { BaselineCard } from './BaselineCard';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  query: UseInfiniteQueryResult<HistoryWeek[]>;
  /** Shown while the list has no weeks. */
  placeholder: ReactElement;
}

export function HistoryList({ query, placeholder }: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const weeks = query.data ?? [];
  const latestYear = weeks[0]?.weekId.slice(0, 4);
  return (
    <FlatList
      data={weeks}
      keyExtractor={(week) => week.weekId}
      renderItem={({ item: week, index }) => (
        <ListCardRow isFirst={index === 0} isLast={index === weeks.length - 1}>
          <HistoryRow week={week} showsYear={week.weekId.slice(0, 4) !== latestYear} />
        </ListCardRow>
      )}
      ListHeaderComponent={
        weeks.length > 0 ? (
          <View style={styles.header}>
            <BaselineCard weeks={weeks} />
            <GroupLabel title={t('history.pastWeeks')} />
          </View>
        ) : null
      }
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
  header: { gap: spacing.md, marginBottom: spacing.md },
});
