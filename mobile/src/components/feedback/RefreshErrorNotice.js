import { useSupplier } from '../../context/SupplierContext';
import { useIsOnline } from '../../services/deviceState';
import { Notice } from './Notice';
import { RetryButton } from './RetryButton';

/** Whether `query` shows cached data because its refetch failed. Offline, the banner says so instead. */
export function useHasRefreshError(query) {
  return useIsOnline() && Boolean(query.error && query.data) && !query.isFetchNextPageError;
}

export function RefreshErrorNotice({ query }) {
  const { formatUpdateTime } = useSupplier();
  if (!useHasRefreshError(query)) return null;
  return (
    <Notice
      title="Couldn’t refresh"
      message={`This is how it stood at ${formatUpdateTime(query.dataUpdatedAt)}.`}
    >
      <RetryButton isBusy={query.isFetching} />
    </Notice>
  );
}
