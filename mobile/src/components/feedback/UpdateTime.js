import { useSupplier } from '../../context/SupplierContext';
import { useIsOnline } from '../../services/deviceState';
import { SecondaryText } from '../base/AppText';
import { useHasRefreshError } from './RefreshErrorNotice';

/** Whether the data of `query` may be outdated while no RefreshErrorNotice says so. */
export function useNeedsUpdateTime(query) {
  const { isUpdatedToday } = useSupplier();
  const isOnline = useIsOnline();
  const hasRefreshError = useHasRefreshError(query);
  return Boolean(query.data) && !hasRefreshError && !(isOnline && isUpdatedToday(query.dataUpdatedAt));
}

export function UpdateTime({ dataUpdatedAt }) {
  const { formatUpdateTime } = useSupplier();
  return <SecondaryText>Updated {formatUpdateTime(dataUpdatedAt)}</SecondaryText>;
}
