import { createPushRegistrar as createSocketPushRegistrar } from '@fullflame/mobile/src/adapters/pushRegistrar';
import { previewOptions } from '../previewOptions';

/** Registers the tab as an Android phone, or as one whose user denied push permission. */
export function createPushRegistrar(services) {
  const registrar = { ...createSocketPushRegistrar(services), platform: 'android' };
  return previewOptions.push === 'denied' ? { ...registrar, getToken: async () => null } : registrar;
}
