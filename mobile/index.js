import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { RefreshControl } from 'react-native';
import { App } from './App';
import { DatePickerDialog } from './src/adapters/DatePickerDialog';
import { location } from './src/adapters/location';
import { getMapView } from './src/adapters/mapView';
import { createPushRegistrar } from './src/adapters/pushRegistrar';
import { secureStore } from './src/adapters/secureStore';

const adapters = {
  secureStore,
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
