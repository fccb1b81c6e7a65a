import { once } from 'node:events';
import net from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Throws, with the fix, if `port` cannot be bound on `host`. */
export async function assertPortFree(port, host = LOOPBACK_HOST) {
  const server = net.createServer((socket) => socket.destroy());
  await once(server.listen(port, host), 'listening').catch((cause) => {
    if (cause.code !== 'EADDRINUSE') throw cause;
    throw new Error(
      `port ${port} is in use, perhaps by another "npm run dev".\n` +
        `Stop the process that "lsof -i :${port}" lists, then try again.`,
      { cause },
    );
  });
  await once(server.close(), 'close');
}
