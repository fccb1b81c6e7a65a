import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';

/** A loopback TCP proxy in front of PostgreSQL, so that a test can fail connections without stopping the server. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const connections = new Set();
  let isRefusing = false;
  let pendingHold = null;

  function forwardReply({ client, upstream }, chunk) {
    if (!pendingHold || !chunk.includes(pendingHold.text)) return client.write(chunk);
    upstream.pause();
    pendingHold.resolve(() => {
      client.write(chunk);
      upstream.resume();
    });
    pendingHold = null;
  }

  const server = net.createServer({ noDelay: true }, (client) => {
    if (isRefusing) return client.resetAndDestroy();
    const upstream = net.connect({ ...target, noDelay: true });
    const connection = { client, upstream };
    connections.add(connection);
    client.pipe(upstream);
    upstream.on('data', (chunk) => forwardReply(connection, chunk));
    const disconnect = () => {
      connections.delete(connection);
      client.destroy();
      upstream.destroy();
    };
    for (const socket of [client, upstream]) socket.on('error', disconnect).on('close', disconnect);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  // holdReply reads the protocol in clear text.
  url.search = '?sslmode=disable';

  function startOutage() {
    isRefusing = true;
    for (const { client } of connections) client.resetAndDestroy();
  }

  return {
    url: url.href,
    /** Resets every connection, and each new one until `endOutage()`. */
    startOutage,
    endOutage() {
      isRefusing = false;
    },
    /** Withholds the next reply that contains `text`. Resolves, once it arrives, to a function that forwards it. */
    holdReply: (text) => new Promise((resolve) => (pendingHold = { text, resolve })),
    close() {
      startOutage();
      server.close();
    },
  };
}

/** Wraps a `startApi` of startTestStack. The API connects through a proxy, which is `stack.server.proxy`. */
export function addDatabaseProxy(startApi) {
  return async ({ environment, ...options }) => {
    const proxy = await startDatabaseProxy(environment.DATABASE_URL);
    const server = await startApi({ ...options, environment: { ...environment, DATABASE_URL: proxy.url } });
    return {
      ...server,
      proxy,
      async close() {
        proxy.close();
        await server.close();
      },
    };
  };
}
