const PING_INTERVAL_MS = 25_000;

/** Pings every socket and terminates those that did not answer the previous ping. Returns a stop function. */
export function startHeartbeat(websocketServer) {
  const socketsAwaitingPong = new WeakSet();
  const timer = setInterval(() => {
    for (const socket of websocketServer.clients) {
      if (socketsAwaitingPong.has(socket)) {
        socket.terminate();
      } else {
        socketsAwaitingPong.add(socket);
        socket.once('pong', () => socketsAwaitingPong.delete(socket));
        socket.ping();
      }
    }
  }, PING_INTERVAL_MS);
  return () => clearInterval(timer);
}
