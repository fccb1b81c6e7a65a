/**
 * On shutdown Node closes only the connections that are between requests. This closes the other two kinds that
 * would delay the exit: those whose request is in flight, after the reply, and those that never sent one.
 */
export function registerConnectionDrain(app) {
  const sockets = new Set();
  let isClosing = false;

  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  app.addHook('onSend', (request, reply, payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  });
}
