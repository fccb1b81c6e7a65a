import { getPin } from './addresses';

// Degrees of latitude on screen.
const STREET_SPAN = 0.003;
const NEIGHBORHOOD_SPAN = 0.02;
const CITY_SPAN = 0.12;
// Above this span, a house is smaller than the tip of the pin.
export const MAX_PRECISE_SPAN = 0.01;
// As a fraction of the span: about two points on screen.
const CENTER_TOLERANCE = 0.004;

export function getPinRegion({ lat, lng }, span = STREET_SPAN) {
  return { latitude: lat, longitude: lng, latitudeDelta: span, longitudeDelta: span };
}

/** The picker opens on `pin`, else near the first of `addresses` with a pin, else on the supplier's centre. */
export function getInitialRegion({ pin, addresses, mapCenter }) {
  if (pin) return getPinRegion(pin);
  const nearbyPin = addresses.map(getPin).find(Boolean);
  return nearbyPin ? getPinRegion(nearbyPin, NEIGHBORHOOD_SPAN) : getPinRegion(mapCenter, CITY_SPAN);
}

/** Converts a map region or a location fix to a pin. Six decimals are 0.1 m; `accuracy` is in metres. */
export function convertToPin({ latitude, longitude, accuracy }) {
  return {
    lat: Number(latitude.toFixed(6)),
    lng: Number(longitude.toFixed(6)),
    accuracy: accuracy ? Math.ceil(accuracy) : null,
  };
}

export function formatPin({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** A map reports its centre with rounding errors, so the comparison has a tolerance. */
export function hasSameCenter(region, otherRegion) {
  const distance = Math.hypot(
    region.latitude - otherRegion.latitude,
    region.longitude - otherRegion.longitude,
  );
  return distance <= CENTER_TOLERANCE * Math.max(region.latitudeDelta, otherRegion.latitudeDelta);
}
