import { useIsOnline } from '../../services/deviceState';
import { getErrorMessage } from '../../utils/errorMessages';
import { EmptyState } from './EmptyState';
import { RetryButton } from './RetryButton';
import { Spinner } from './Spinner';

/** The offline, error or loading state of a query that has nothing to show. */
export function QueryFallback({ query, onRetry }) {
  const isOnline = useIsOnline();
  if (!isOnline)
    return <EmptyState icon="cloud-offline-outline" message="This will load when you’re back online." />;
  if (!query.error || query.isFetching) return <Spinner />;
  return (
    <EmptyState icon="alert-circle-outline" message={getErrorMessage(query.error)}>
      <RetryButton onPress={onRetry} />
    </EmptyState>
  );
}
