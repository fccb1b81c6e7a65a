import * as SecureStore from 'expo-secure-store';

// With iOS's default, the read fails if the phone locks during startup, and a backup copies the token to other phones.
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore = {
  getItemAsync: SecureStore.getItemAsync,
  setItemAsync: (key, value) => SecureStore.setItemAsync(key, value, WRITE_OPTIONS),
  deleteItemAsync: SecureStore.deleteItemAsync,
};
