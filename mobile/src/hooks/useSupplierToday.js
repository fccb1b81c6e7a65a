import { useEffect, useReducer, useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { useIsForeground } from '../services/deviceState';
import { getSupplierDay } from '../utils/dates';

/** The supplier's date. It turns at the supplier's midnight, offline too, whatever the phone's zone or clock. */
export function useSupplierToday(config) {
  const { invalidateResources } = useServices();
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
  // Timers pause in the background; returning to the foreground renders this hook again.
  useIsForeground();
  const { today, remainingMs } = getSupplierDay(config, Date.now());

  useEffect(() => {
    const timer = setTimeout(forceRender, remainingMs);
    return () => clearTimeout(timer);
  });

  const previousToday = useRef(today);
  useEffect(() => {
    if (previousToday.current !== today) invalidateResources(['config', 'deliveries']);
    previousToday.current = today;
  }, [today, invalidateResources]);

  return today;
}
