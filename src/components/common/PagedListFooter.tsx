import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../i18n/errorMessages';
import { MIN_TOUCH_SIZE, spacing, usePalette } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface PagedListFooterProps {
  query: UseInfiniteQueryResult;
}

/**
 * A paged list's onEndReached handler. fetchNextPage would cancel a refetch in progress, and a
 * failed page would be requested in a loop, so those cases are left to the footer's button.
 */
export function fetchNextPageIfIdle(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
    void query.fetchNextPage();
  }
}

export function PagedListFooter({ query }: PagedListFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  if (!query.hasNextPage) {
    return null;
  }
  if (query.isFetching) {
    return (
      <ActivityIndicator
        accessible
        aria-label={t('common.loading')}
        color={palette.primaryText}
        style={styles.footer}
      />
    );
  }
  return (
    <View style={styles.footer}>
      {query.isFetchNextPageError && (
        <AppText variant="footnote" color="textSecondary" role="alert" style={styles.message}>
          {getErrorMessage(query.error)}
        </AppText>
      )}
      <Button
        label={t(query.isFetchNextPageError ? 'common.retry' : 'common.showMore')}
        variant="tonal"
        isCompact
        onPress={() => void query.fetchNextPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: spacing.lg,
  },
  message: { textAlign: 'center' },
});
