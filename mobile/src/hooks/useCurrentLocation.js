import { useCallback, useEffect, useRef, useState } from 'react';
import { useAdapters } from '../context/ServicesContext';
import { convertToPin } from '../utils/mapRegions';

// expo-location has no timeout of its own. Time spent on the permission prompt does not count.
const FIX_TIMEOUT_MS = 15_000;

/** Resolves to `{ status, pin }`, with a pin only on success. */
async function requestFix(location) {
  // Checked first: with location off, iOS reports the permission as denied.
  if (!(await location.hasServicesEnabledAsync())) return { status: 'disabled' };
  const { granted, canAskAgain } = await location.requestForegroundPermissionsAsync();
  if (!granted) return { status: canAskAgain ? 'denied' : 'blocked' };

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ status: 'unavailable' }), FIX_TIMEOUT_MS);
    location
      .getCurrentPositionAsync()
      .then(({ coords }) => resolve({ status: 'idle', pin: convertToPin(coords) }), reject)
      .finally(() => clearTimeout(timer));
  });
}

/**
 * Calls `onFix(pin)` with the phone's position after `startLocating()`. `status` is `idle`, `locating`, `denied`,
 * `blocked`, `disabled` or `unavailable`. After `cancelLocating()`, a pending fix is discarded.
 */
export function useCurrentLocation(onFix) {
  const { location } = useAdapters();
  const [status, setStatus] = useState('idle');
  const latestRequestId = useRef(0);

  const cancelLocating = useCallback(() => {
    latestRequestId.current += 1;
    setStatus('idle');
  }, []);
  useEffect(() => cancelLocating, [cancelLocating]);

  async function startLocating() {
    const requestId = ++latestRequestId.current;
    setStatus('locating');
    const result = await requestFix(location).catch(() => ({ status: 'unavailable' }));
    if (requestId !== latestRequestId.current) return;
    setStatus(result.status);
    if (result.pin) onFix(result.pin);
  }

  return { status, startLocating, cancelLocating };
}
