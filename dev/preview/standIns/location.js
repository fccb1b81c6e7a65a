import { showToast } from '@fullflame/mobile/src/utils/toast';
import { previewOptions } from '../previewOptions';

const simulatedStatus = previewOptions.location;

function getBrowserPosition(options) {
  return new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject, options));
}

/** expo-location's surface over the browser's geolocation. */
export const location = {
  hasServicesEnabledAsync: async () => simulatedStatus !== 'disabled',

  async requestForegroundPermissionsAsync() {
    if (simulatedStatus)
      return { granted: simulatedStatus === 'unavailable', canAskAgain: simulatedStatus !== 'blocked' };
    // A browser prompts only when a position is requested, and never again after a refusal.
    const granted = await getBrowserPosition({ maximumAge: Infinity, timeout: 1000 }).then(
      () => true,
      (error) => error.code !== error.PERMISSION_DENIED,
    );
    return { granted, canAskAgain: false };
  },

  getCurrentPositionAsync: () =>
    simulatedStatus === 'unavailable' ? new Promise(() => {}) : getBrowserPosition({ maximumAge: 0 }),

  openSettings: () => showToast({ tone: 'info', message: 'On a phone, this opens Settings.' }),
};
