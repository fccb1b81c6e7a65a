import { LIVE_CLOSE_UNAUTHENTICATED, LIVE_PING_FRAME } from '@fullflame/domain';
import { z } from 'zod';

const AUTHENTICATION_TIMEOUT_MS = 5000;
const CLOSE_POLICY_VIOLATION = 1008;
const CLOSE_TRY_AGAIN_LATER = 1013;

const authenticateMessageSchema = z.object({ type: z.literal('authenticate'), token: z.string() });

function readToken(data) {
  try {
    return authenticateMessageSchema.parse(JSON.parse(data)).token;
  } catch {
    return null;
  }
}

/** Waits for the client's `authenticate` message, then adds the socket to `registry` and sends `ready`. */
export function startHandshake(socket, { authenticateToken, registry, getRevocationCount }) {
  const timer = setTimeout(() => socket.close(LIVE_CLOSE_UNAUTHENTICATED), AUTHENTICATION_TIMEOUT_MS);
  socket.once('close', () => clearTimeout(timer));
  socket.once('message', async (data) => {
    clearTimeout(timer);
    socket.on(
      'message',
      (frame) => String(frame) !== LIVE_PING_FRAME && socket.close(CLOSE_POLICY_VIOLATION),
    );
    const token = readToken(data);
    if (!token) return socket.close(LIVE_CLOSE_UNAUTHENTICATED);
    try {
      let user;
      let revocationCount;
      // A revocation signalled during the check misses this socket, which is not yet in the registry.
      do {
        revocationCount = getRevocationCount();
        user = await authenticateToken(token);
      } while (revocationCount !== getRevocationCount());
      if (socket.readyState !== socket.OPEN) return;
      registry.addSocket(socket, user);
      socket.send(JSON.stringify({ type: 'ready' }));
    } catch (error) {
      socket.close(error.statusCode === 401 ? LIVE_CLOSE_UNAUTHENTICATED : CLOSE_TRY_AGAIN_LATER);
    }
  });
}
