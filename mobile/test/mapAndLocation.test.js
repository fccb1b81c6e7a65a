import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import MapView from 'react-native-maps';
import {
  advanceTime,
  emitViewEvent,
  listHostElements,
  openAddressForm,
  pressButton,
  runAction,
} from './support/app';
import { LOCATION_FIX } from './support/nativeModules';

const DOOR_REGION = { latitude: 22.6, longitude: 88.4, latitudeDelta: 0.003, longitudeDelta: 0.003 };
const CITY_REGION = { latitude: 22.57, longitude: 88.36, latitudeDelta: 0.12, longitudeDelta: 0.12 };

const getPickerMap = () => screen.getByTestId('pin-picker-map');
const getConfirmButton = () => screen.getByRole('button', { name: 'Confirm pin' });
const emitRegionEvent = (handlerName, isGesture) =>
  emitViewEvent(getPickerMap(), handlerName, { region: isGesture ? DOOR_REGION : CITY_REGION, isGesture });

async function moveMap({ isGesture }) {
  await emitRegionEvent('onRegionChangeStart', isGesture);
  await emitRegionEvent('onRegionChangeComplete', isGesture);
}

/** Leaves the next position request pending. Returns a function that answers it. */
function deferFix() {
  let resolveFix;
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise((resolve) => (resolveFix = resolve)));
  return () => runAction(() => resolveFix(LOCATION_FIX));
}

async function expectLocationFailure(message) {
  await pressButton('Use my location');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByText(/^Pinned at/)).toBeNull();
}

beforeEach(() => openAddressForm());

describe('the map picker', () => {
  beforeEach(() => pressButton('Choose on map'));

  test('is a Google map on which only a finished gesture sets the pin', async () => {
    expect(getPickerMap().type).toBe(
      Platform.select({ ios: 'RNMapsGoogleMapView', android: 'RNMapsMapView' }),
    );
    await moveMap({ isGesture: false });
    expect(getConfirmButton()).toBeDisabled();
    await moveMap({ isGesture: true });
    expect(getConfirmButton()).toBeEnabled();
    await emitRegionEvent('onRegionChangeStart', true);
    expect(getConfirmButton()).toBeDisabled();
    await emitRegionEvent('onRegionChangeComplete', true);

    await pressButton('Confirm pin');
    expect(screen.getByText('Pinned at 22.60000, 88.40000')).toBeOnTheScreen();
    expect(listHostElements(/^RNMaps/)[0].props).toMatchObject({
      liteMode: true,
      initialCamera: { center: { latitude: 22.6, longitude: 88.4 }, zoom: 17, heading: 0, pitch: 0 },
    });
  });

  test('moves to a location fix, and its own animation does not move the pin', async () => {
    const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockReturnValue();
    await pressButton('Use my location');
    expect(animateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 22.51, longitude: 88.35 });
    await moveMap({ isGesture: false });
    expect(screen.getByText('Pin at 22.51000, 88.35000')).toBeOnTheScreen();
  });

  test('discards a fix that arrives after a gesture', async () => {
    const deliverFix = deferFix();
    await pressButton('Use my location');
    await moveMap({ isGesture: true });
    await deliverFix();
    expect(screen.getByText('Pin at 22.60000, 88.40000')).toBeOnTheScreen();
  });
});

describe('Use my location', () => {
  test('asks for permission only on the tap, pins the fix, and warns of a coarse one', async () => {
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await pressButton('Use my location');
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: Location.Accuracy.High });
    expect(screen.getByText('Pinned at 22.51000, 88.35000')).toBeOnTheScreen();
    expect(screen.getByText('Accurate to about 12 m')).toBeOnTheScreen();

    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...LOCATION_FIX.coords, accuracy: 900 } });
    await pressButton('Use my location');
    expect(screen.getByText('Only accurate to about 900 m')).toBeOnTheScreen();
  });

  test('names the cause of each failure and sets no pin', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
    await expectLocationFailure(/Location is turned off/);

    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
    await expectLocationFailure(/You didn’t allow location/);

    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
    await expectLocationFailure(/Location is blocked/);
    await pressButton('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();

    Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Current location is unavailable'));
    await expectLocationFailure(/couldn’t find your location/);
  });

  test('times out after 15 seconds and discards the late fix', async () => {
    const deliverFix = deferFix();
    await pressButton('Use my location');
    await advanceTime(13_000);
    expect(screen.getByRole('button', { name: 'Use my location' })).toBeBusy();
    await advanceTime(1000);
    expect(screen.getByText(/couldn’t find your location/)).toBeOnTheScreen();
    await deliverFix();
    expect(screen.queryByText(/^Pinned at/)).toBeNull();
  });
});
