import { formatPhoneNumber } from '@fullflame/domain';

const LOCATION_FIELDS = ['line1', 'area', 'city', 'postalCode'];
const TEXT_FIELDS = ['label', ...LOCATION_FIELDS, 'line2', 'landmark', 'instructions', 'contactName'];

/** In the form, `isDefault` means "make this the default", so it is not copied from `address`. */
export function getAddressFormValues(address = {}) {
  return {
    ...Object.fromEntries(TEXT_FIELDS.map((name) => [name, address[name] ?? ''])),
    contactPhone: address.contactPhone ? formatPhoneNumber(address.contactPhone) : '',
    lat: address.lat ?? null,
    lng: address.lng ?? null,
    pinAccuracy: null,
    isDefault: false,
  };
}

/** Whether `fields` describe another location than `address` while keeping its pin. */
export function hasStalePin(address, fields) {
  const hasSamePin = fields.lat !== null && fields.lat === address.lat && fields.lng === address.lng;
  return hasSamePin && LOCATION_FIELDS.some((name) => fields[name] !== address[name]);
}

export function hasSameValues(formValues, otherFormValues) {
  return Object.keys(formValues).every((name) => formValues[name] === otherFormValues[name]);
}
