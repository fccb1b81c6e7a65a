import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useIsForeground, useIsOnline } from '../services/deviceState';

/** Keeps the live socket open while the signed-in app is online and in the foreground. */
export function useLiveUpdates() {
  const { liveConnection, sessionStore } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isOnline && isForeground) return liveConnection.connect(sessionStore.getToken());
  }, [isOnline, isForeground, liveConnection, sessionStore]);
}
