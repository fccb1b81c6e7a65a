import { LIVE_CLOSE_UNAUTHENTICATED } from '@fullflame/domain';
import { z } from 'zod';

const AUTHENTICATION_TIMEOUT_MS = 5000;
const CLOSE_TRY_AGAIN_LATER = 1013;

const authenticateMessageSchema = z.object({ type: z.literal('authenticate'), token: z.string() });

function readToken(data) {
  try {
    return authenticateMessageSchema.parse(JSON.parse(data)).token;
  } catch {
    return null;
  }
}

/** Waits for the socket's `authenticate` message, then adds the socket to `registry` and sends `ready`. */
export function startHandshake(socket, { authenticateToken, registry }) {
  const timer = setTimeout(() => socket.close(LIVE_CLOSE_UNAUTHENTICATED), AUTHENTICATION_TIMEOUT_MS);
  socket.once('close', () => clearTimeout(timer));
  socket.once('message', async (data) => {
    clearTimeout(timer);
    const token = readToken(data);
    if (!token) return socket.close(LIVE_CLOSE_UNAUTHENTICATED);
    try {
      const user = await authenticateToken(token);
      if (socket.readyState !== socket.OPEN) return;
      registry.addSocket(socket, user);
      socket.send(JSON.stringify({ type: 'ready' }));
    } catch (error) {
      socket.close(error.statusCode === 401 ? LIVE_CLOSE_UNAUTHENTICATED : CLOSE_TRY_AGAIN_LATER);
    }
  });
}
