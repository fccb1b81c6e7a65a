import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readSuccessBody } from '../../../dev/testing/httpClient.js';
import { connectLiveClient } from '../../../dev/testing/liveClient.js';

/**
 * Waits until `clients` have received the messages of every transaction committed so far. Signals arrive in
 * commit order, so a marker signal proves that no earlier one is outstanding.
 */
export async function flushSignals({ office }, clients) {
  const marker = randomUUID();
  await office.query('SELECT publish_invalidation(NULL, $1)', [[marker]]);
  for (const { messages, waitForMessage } of clients) {
    const markerMessage = await waitForMessage(({ resources }) => resources?.includes(marker));
    messages.splice(messages.indexOf(markerMessage), 1);
  }
}

/** Resolves when the server has processed everything that `client` sent, and rejects if it closes instead. */
export async function exchangePing({ socket, closeCode }) {
  socket.ping();
  const code = await Promise.race([once(socket, 'pong').then(() => null), closeCode]);
  if (code) throw new Error(`Expected an open socket; it closed with ${code}.`);
}

export async function registerDeviceToken(user, token = randomUUID()) {
  await readSuccessBody(user.api.put('/device-token', { token, platform: 'android' }));
  return token;
}

/** A live client of `user`'s sign-in, with a registered `deviceToken`. */
export async function connectDevice(apiUrl, user) {
  const deviceToken = await registerDeviceToken(user);
  const client = await connectLiveClient(apiUrl, user.token);
  return { ...client, deviceToken, listPushes: () => client.messages.filter(({ type }) => type === 'push') };
}
