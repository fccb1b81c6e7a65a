import { App } from '@fullflame/mobile/App';
import { registerRootComponent } from 'expo';
import './page.css';
import { DatePickerDialog } from './standIns/DatePickerDialog';
import { location } from './standIns/location';
import { MapView } from './standIns/MapView';
import { createPushRegistrar } from './standIns/pushRegistrar';
import { RefreshControl } from './standIns/RefreshControl';
import { secureStore, storage } from './standIns/storage';
import { previewOptions } from './previewOptions';

const adapters = {
  secureStore,
  storage,
  location,
  createPushRegistrar,
  MapView: previewOptions.maps === 'off' ? null : MapView,
  DatePickerDialog,
  RefreshControl,
};

function PreviewApp() {
  return <App apiUrl={`http://127.0.0.1:${Number(previewOptions.apiPort ?? 4000)}`} adapters={adapters} />;
}

registerRootComponent(PreviewApp);
