import { useMemo } from 'react';
import { QueryFallback } from '../components/feedback/QueryFallback';
import { Screen } from '../components/layout/Screen';
import { useSupplierToday } from '../hooks/useSupplierToday';
import { useSupplierConfig } from '../services/supplier';
import { formatDate, formatRelativeDate, getSupplierDateTime } from '../utils/dates';
import { createCurrency } from '../utils/money';
import { SupplierContext } from './SupplierContext';

function createSupplier(config, today) {
  const getDateTime = (instant) => getSupplierDateTime(instant, config.utcOffsetMinutes);

  /** "14:05" for today, otherwise "Thu, 7 Jan, 14:05". */
  function formatInstant(instant) {
    const { date, time } = getDateTime(instant);
    return date === today ? time : `${formatDate(date, today)}, ${time}`;
  }

  return {
    ...config,
    ...createCurrency(config),
    today,
    formatDate: (date) => formatDate(date, today),
    formatRelativeDate: (date) => formatRelativeDate(date, today),
    formatInstant,
    // A query's `dataUpdatedAt` is a reading of the phone's clock, which may be wrong.
    formatUpdateTime: (dataUpdatedAt) => formatInstant(dataUpdatedAt + config.clockOffsetMs),
    isUpdatedToday: (dataUpdatedAt) => getDateTime(dataUpdatedAt + config.clockOffsetMs).date === today,
  };
}

function LoadedSupplierProvider({ config, children }) {
  const today = useSupplierToday(config);
  const supplier = useMemo(() => createSupplier(config, today), [config, today]);
  return <SupplierContext value={supplier}>{children}</SupplierContext>;
}

/** Renders `children` once the supplier's settings are known, from the cache or the server. */
export function SupplierProvider({ children }) {
  const configQuery = useSupplierConfig();
  if (configQuery.data)
    return <LoadedSupplierProvider config={configQuery.data}>{children}</LoadedSupplierProvider>;
  return (
    <Screen>
      <QueryFallback query={configQuery} />
    </Screen>
  );
}
