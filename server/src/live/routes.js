import websocket from '@fastify/websocket';
import { LIVE_CLOSE_UNAUTHENTICATED, LIVE_RESOURCES } from '@fullflame/domain';
import { listEndedSignInIds } from '../auth/signIns.js';
import { ApiError } from '../http/ApiError.js';
import { startHandshake } from './handshake.js';
import { startHeartbeat } from './heartbeat.js';
import { createSocketRegistry } from './socketRegistry.js';

const MAX_FRAME_BYTES = 1024;
// A phone that lost its connection never answers a close frame, and must not delay shutdown.
const CLOSE_TIMEOUT_MS = 2000;
const UPGRADE_TIMEOUT_MS = 2000;

export async function registerLiveRoutes(app) {
  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES, closeTimeout: CLOSE_TIMEOUT_MS },
    errorHandler: (error, socket) => socket.close(),
  });
  app.server.on('upgrade', closeIfNotUpgraded);
  const registry = createSocketRegistry();
  let revocationCount = 0;
  const countRevocation = () => (revocationCount += 1);

  function sendMessage(recipient, message) {
    const text = JSON.stringify(message);
    for (const { socket } of registry.listConnections(recipient)) socket.send(text);
  }

  /** Applies the revocations and invalidations that may have been signalled while the subscription was down. */
  async function resynchronizeSockets() {
    sendMessage({}, { type: 'invalidate', resources: LIVE_RESOURCES });
    const connections = registry.listConnections();
    if (connections.length === 0) return;
    try {
      const signInIds = connections.map((connection) => connection.signInId);
      const endedIds = new Set(await listEndedSignInIds(app.database, signInIds));
      closeAsUnauthenticated(connections.filter((connection) => endedIds.has(connection.signInId)));
    } catch {
      // The sign-ins cannot be checked, so the clients must reconnect and authenticate again.
      for (const { socket } of connections) socket.close();
    }
  }

  app.signals
    .on('invalidate', ({ userId, resources }) => sendMessage({ userId }, { type: 'invalidate', resources }))
    .on('push', ({ push, ...recipient }) => sendMessage(recipient, { type: 'push', ...push }))
    .on('revoke', (recipient) => closeAsUnauthenticated(registry.listConnections(recipient)))
    .on('subscribed', resynchronizeSockets);
  // A subscription gap can hide a revocation.
  app.signals.on('revoke', countRevocation).on('subscribed', countRevocation);

  const stopHeartbeat = startHeartbeat(app.websocketServer);
  app.addHook('onClose', async () => stopHeartbeat());

  app.get('/live', {
    config: { isPublic: true },
    handler() {
      throw new ApiError('validation_failed', '/live needs the WebSocket Upgrade and Connection headers.');
    },
    wsHandler: (socket) =>
      startHandshake(socket, {
        authenticateToken: app.authenticateToken,
        registry,
        getRevocationCount: () => revocationCount,
      }),
  });
}

/**
 * Node applies no HTTP timeout to an upgrade request's socket, so one for a path other than /live would stay open
 * for ever. ws clears this timeout when it completes an upgrade.
 */
function closeIfNotUpgraded(request, socket) {
  socket.setTimeout(UPGRADE_TIMEOUT_MS, () => socket.destroy());
}

function closeAsUnauthenticated(connections) {
  for (const { socket } of connections) socket.close(LIVE_CLOSE_UNAUTHENTICATED);
}
