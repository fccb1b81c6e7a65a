import { useIsOnline } from '../../services/deviceState';
import { getErrorMessage } from '../../utils/errorMessages';
import { CompactButton } from '../base/Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

/** The offline, error or loading state of a query that has nothing to show. */
export function QueryFallback({ query }) {
  const isOnline = useIsOnline();
  if (!isOnline)
    return <EmptyState icon="cloud-offline-outline" message="This will load when you’re back online." />;
  if (!query.error) return <Spinner />;
  return (
    <EmptyState icon="alert-circle-outline" message={getErrorMessage(query.error)}>
      <CompactButton label="Retry" icon="refresh" onPress={() => query.refetch()} />
    </EmptyState>
  );
}
