import { useState } from 'react';
import { useAdapters } from '../context/ServicesContext';
import { useIsOnline } from '../services/deviceState';
import { colors } from '../styles/tokens';

/** Returns a refresh control that refetches `queries`. It spins for a pull only, not for a background refetch. */
export function usePullToRefresh(queries) {
  const { RefreshControl } = useAdapters();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries() {
    if (!isOnline) return;
    setIsRefreshing(true);
    await Promise.all(queries.map((query) => query.refetch()));
    setIsRefreshing(false);
  }

  if (queries.length === 0) return undefined;
  return (
    <RefreshControl
      // An offline refetch is paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshQueries}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.control}
    />
  );
}
