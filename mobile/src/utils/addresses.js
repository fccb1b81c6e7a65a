import { normalizeNumericText } from '@fullflame/domain';
import { ADDRESS_LABEL_PRESETS } from '../config/labels';

export function formatAddress({ line1, line2, area, city, postalCode }) {
  return [line1, line2, area, `${city} ${postalCode}`].filter(Boolean).join(', ');
}

export function findLabelPreset(label) {
  return ADDRESS_LABEL_PRESETS.find((preset) => preset.label.toLowerCase() === label.trim().toLowerCase());
}

export function getLabelIcon(label) {
  return findLabelPreset(label)?.icon ?? 'location-outline';
}

/** Returns `{ lat, lng }` or `null`. A coordinate of 0 is a pin. */
export function getPin({ lat, lng }) {
  return lat === null ? null : { lat, lng };
}

// Phone keyboards type a curly apostrophe and their own script's digits, and compose some Indic vowel signs in two ways.
function normalizeSearchText(text) {
  return normalizeNumericText(text)
    .normalize()
    .toLowerCase()
    .replace(/['’.,]/g, '');
}

/** Returns the `addresses` whose label, text, landmark or contact name contains every word of `searchText`. */
export function filterAddresses(addresses, searchText) {
  if (!searchText) return addresses;
  const words = normalizeSearchText(searchText).split(/\s+/);
  return addresses.filter((address) => {
    const { label, landmark, contactName } = address;
    const text = normalizeSearchText([label, formatAddress(address), landmark, contactName].join(' '));
    return words.every((word) => text.includes(word));
  });
}
