import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../utils/toast';
import { useOpenNotification } from './useOpenNotification';

/** Registers the device token and shows each push that arrives as a toast. */
export function usePushes() {
  const { apiClient, liveConnection, pushRegistrar } = useServices();
  const openNotification = useOpenNotification();

  const showPush = useEffectEvent(({ title, body, data }) => {
    const onPress = () => openNotification({ id: data.notificationId, bookingId: data.bookingId });
    showToast({ tone: 'info', title, message: body, onPress });
  });
  useEffect(() => pushRegistrar.onReceive((push) => showPush(push)), [pushRegistrar]);

  useEffect(() => {
    let isRegistered = false;
    async function registerDeviceToken() {
      if (isRegistered) return;
      // The token is null when push permission is denied.
      const token = await pushRegistrar.getToken();
      if (token) await apiClient.put('/device-token', { token, platform: pushRegistrar.platform });
      isRegistered = true;
    }
    // A failed registration is repeated at the next connection. The notification list does not depend on it.
    return liveConnection.subscribe('ready', () => registerDeviceToken().catch(() => {}));
  }, [apiClient, liveConnection, pushRegistrar]);
}
