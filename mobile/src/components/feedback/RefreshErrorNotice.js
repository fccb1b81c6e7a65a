import { useSupplier } from '../../context/SupplierContext';
import { useIsOnline } from '../../services/deviceState';
import { CompactButton } from '../base/Button';
import { Notice } from './Notice';

/** Whether `query` shows cached data because its refetch failed. Offline, the banner says so instead. */
export function useHasRefreshError(query) {
  return useIsOnline() && Boolean(query.error && query.data) && !query.isFetchNextPageError;
}

export function RefreshErrorNotice({ query }) {
  const { clockOffsetMs, formatInstant } = useSupplier();
  if (!useHasRefreshError(query)) return null;
  return (
    <Notice
      title="Couldn’t refresh"
      message={`This is how it stood at ${formatInstant(query.dataUpdatedAt + clockOffsetMs)}.`}
    >
      <CompactButton label="Retry" icon="refresh" isBusy={query.isFetching} onPress={() => query.refetch()} />
    </Notice>
  );
}
