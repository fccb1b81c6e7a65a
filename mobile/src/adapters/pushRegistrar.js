import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

const STORAGE_KEY = 'device-token';

/** The PushRegistrar that needs no vendor: pushes arrive on the live socket while the app is open. */
export function createPushRegistrar({ liveConnection, storage }) {
  return {
    platform: Platform.OS,
    async getToken() {
      const token = (await storage.getItem(STORAGE_KEY)) ?? randomUUID();
      await storage.setItem(STORAGE_KEY, token);
      return token;
    },
    onReceive: (callback) => liveConnection.subscribe('push', callback),
  };
}
