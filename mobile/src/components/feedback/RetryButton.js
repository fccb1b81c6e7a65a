import { useQueryClient } from '@tanstack/react-query';
import { CompactButton } from '../base/Button';

const FAILED_QUERIES = { type: 'active', predicate: ({ state }) => state.status === 'error' };

/** Refetches every failed query, not only this screen's, so that the screens agree with each other afterwards. */
export function RetryButton({ isBusy, onPress }) {
  const queryClient = useQueryClient();
  const refetchFailedQueries = () => queryClient.refetchQueries(FAILED_QUERIES);
  return (
    <CompactButton label="Retry" icon="refresh" isBusy={isBusy} onPress={onPress ?? refetchFailedQueries} />
  );
}
