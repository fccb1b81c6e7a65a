/**
 * Node's shutdown waits for open connections only. This makes `app.close()` also wait for the handlers whose
 * client has disconnected, so that they finish before the pool ends. Register it after other handler wrappers.
 */
export function registerHandlerDrain(app) {
  const pendingResults = new Set();
  let isServerClosed = false;

  app.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = async (request, reply) => {
      // No connection is left, so this request's client disconnected during authentication.
      if (isServerClosed) return;
      const result = handler(request, reply);
      pendingResults.add(result);
      try {
        return await result;
      } finally {
        pendingResults.delete(result);
      }
    };
  });
  app.addHook('onClose', async () => {
    isServerClosed = true;
    await Promise.allSettled(pendingResults);
  });
}
