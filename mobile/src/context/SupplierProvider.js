import { useMemo } from 'react';
import { QueryFallback } from '../components/feedback/QueryFallback';
import { Screen } from '../components/layout/Screen';
import { useSupplierToday } from '../hooks/useSupplierToday';
import { useSupplierConfig } from '../services/supplier';
import { formatDate, formatRelativeDate, getSupplierDateTime } from '../utils/dates';
import { createCurrency } from '../utils/money';
import { SupplierContext } from './SupplierContext';

function createSupplier(config, today) {
  return {
    ...config,
    ...createCurrency(config),
    today,
    formatDate: (date) => formatDate(date, today),
    formatRelativeDate: (date) => formatRelativeDate(date, today),
    /** "14:05" for today, otherwise "Thu, 7 Jan, 14:05". */
    formatInstant(instant) {
      const { date, time } = getSupplierDateTime(instant, config.utcOffsetMinutes);
      return date === today ? time : `${formatDate(date, today)}, ${time}`;
    },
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
