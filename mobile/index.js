import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as SecureStore from 'expo-secure-store';
import { RefreshControl } from 'react-native';
import { App } from './App';
import { DatePickerDialog } from './src/adapters/DatePickerDialog';
import { location } from './src/adapters/location';
import { getMapView } from './src/adapters/mapView';
import { createPushRegistrar } from './src/adapters/pushRegistrar';

const adapters = {
  secureStore: SecureStore,
  storage: AsyncStorage,
  location,
  createPushRegistrar,
  MapView: getMapView(),
  DatePickerDialog,
  RefreshControl,
};

function PhoneApp() {
  return <App apiUrl={process.env.EXPO_PUBLIC_API_URL} adapters={adapters} />;
}

registerRootComponent(PhoneApp);
