import { KEYED_METHODS, idempotencyHeadersSchema, runIdempotently } from './idempotency.js';

const READ_METHODS = ['GET', 'HEAD', 'OPTIONS'];

/**
 * Runs the handler of every authenticated write in one transaction, `request.transaction`, that identifies the
 * caller to the triggers. Such a handler returns its body, which is sent only after the commit.
 * POST and PATCH take an Idempotency-Key unless the route sets `config.ignoresIdempotencyKey`.
 */
export function registerWriteTransactions(app) {
  app.decorateRequest('transaction', null);

  app.addHook('onRoute', (route) => {
    if (READ_METHODS.includes(route.method) || route.config?.isPublic) return;
    const { handler } = route;
    const acceptsKey = KEYED_METHODS.includes(route.method) && !route.config?.ignoresIdempotencyKey;
    if (acceptsKey) route.schema = { ...route.schema, headers: idempotencyHeadersSchema };

    route.handler = (request, reply) =>
      app.database.runTransaction(request.user.id, async (transaction) => {
        await transaction.queryRows("SELECT set_config('fullflame.actor_id', $1, true)", [request.user.id]);
        request.transaction = transaction;
        return acceptsKey ? runIdempotently(request, reply, handler) : handler(request, reply);
      });
  });
}
