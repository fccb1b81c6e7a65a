// Gives behaviour to the native side of each library. The libraries' JavaScript runs as it does on a phone.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { NativeModules, Platform, ReactNativeVersion, View } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-constants', () => ({
  get expoConfig() {
    return require('../../app.config')();
  },
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

export const LOCATION_FIX = { coords: { latitude: 22.51, longitude: 88.35, accuracy: 12 } };

export const keychain = new Map();

export const secureStoreModule = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: jest.fn(),
  setValueWithKeyAsync: jest.fn(async (value, key) => keychain.set(key, value)),
  deleteValueWithKeyAsync: jest.fn(async (key) => keychain.delete(key)),
};
export const hapticsModule = { notificationAsync: jest.fn(async () => {}) };
export const splashScreenModule = { preventAutoHideAsync: jest.fn(), hide: jest.fn() };
export const datePickerModule = { open: jest.fn(), dismiss: jest.fn() };

Object.assign(globalThis.expo.modules, {
  ExpoHaptics: hapticsModule,
  ExpoSecureStore: secureStoreModule,
  ExpoSplashScreen: splashScreenModule,
});
Object.assign(NativeModules, {
  RNCDatePicker: datePickerModule,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNMapsAirModule: {},
});

jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.select({ ios: '18.0', android: 36 }));
// Libraries choose APIs by this version, which the preset gives as 1000.0.0.
Platform.constants.reactNativeVersion = ReactNativeVersion;
// FlashList renders only the rows that fit its measured size.
View.prototype.measureLayout.mockImplementation((ancestor, onSuccess) => onSuccess(0, 0, 390, 40));

export function resetNativeModules() {
  keychain.clear();
  AsyncStorage.clear();
  secureStoreModule.getValueWithKeyAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  Location.getCurrentPositionAsync.mockResolvedValue(LOCATION_FIX);
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
}
