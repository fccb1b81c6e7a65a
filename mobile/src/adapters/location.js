import * as Location from 'expo-location';
import { Linking } from 'react-native';

export const location = {
  hasServicesEnabledAsync: () => Location.hasServicesEnabledAsync(),
  requestForegroundPermissionsAsync: () => Location.requestForegroundPermissionsAsync(),
  getCurrentPositionAsync: () => Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
  openSettings: () => Linking.openSettings(),
};
