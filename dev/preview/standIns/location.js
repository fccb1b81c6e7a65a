import { showToast } from '@fullflame/mobile/src/utils/toast';
import { previewOptions } from '../previewOptions';

const simulatedStatus = previewOptions.location;

// A browser prompts only when a position is requested, so the permission call starts the request for the fix.
let positionRequest;

/** expo-location's surface over the browser's geolocation. */
export const location = {
  hasServicesEnabledAsync: async () => simulatedStatus !== 'disabled',

  async requestForegroundPermissionsAsync() {
    if (simulatedStatus)
      return { granted: simulatedStatus === 'unavailable', canAskAgain: simulatedStatus !== 'blocked' };
    const permission = await navigator.permissions.query({ name: 'geolocation' });
    positionRequest = new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject),
    );
    const isAllowed = positionRequest.then(
      () => true,
      (error) => error.code !== error.PERMISSION_DENIED,
    );
    const granted = permission.state === 'granted' || (await isAllowed);
    return { granted, canAskAgain: permission.state !== 'denied' };
  },

  getCurrentPositionAsync: () =>
    simulatedStatus === 'unavailable' ? new Promise(() => {}) : positionRequest,

  openSettings: () => showToast({ tone: 'info', message: 'On a phone, this opens Settings.' }),
};
