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
