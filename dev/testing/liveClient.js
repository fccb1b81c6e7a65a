import { once } from 'node:events';
import WebSocket from 'ws';
import { waitUntil } from './waitUntil.js';

/** Opens `/live` without authenticating. `messages` collects what arrives; `closeCode` is a promise. */
export async function openLiveSocket(apiUrl, socketOptions) {
  const socket = new WebSocket(`${apiUrl.replace('http', 'ws')}/live`, socketOptions);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  // A reset connection is reported through closeCode.
  socket.on('error', () => {});
  return {
    socket,
    messages,
    closeCode,
    waitForMessage: (isMatch) => waitUntil(() => messages.find(isMatch)),
  };
}

/** Opens `/live`, authenticates with `token` and waits for `ready`. */
export async function connectLiveClient(apiUrl, token) {
  const client = await openLiveSocket(apiUrl);
  client.socket.send(JSON.stringify({ type: 'authenticate', token }));
  await client.waitForMessage((message) => message.type === 'ready');
  return client;
}
