import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useManualSync } from '../../hooks/syncHooks';
import { usePalette } from '../../theme';

/** Pull to refresh, for the `refreshControl` prop of a scroll view or a list. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const palette = usePalette();
  const { startSync, isPending } = useManualSync();
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={startSync}
      tintColor={palette.primaryText}
      colors={[palette.primaryText]}
      progressBackgroundColor={palette.surface}
    />
  );
}
