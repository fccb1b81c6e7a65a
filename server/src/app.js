import helmet from '@fastify/helmet';
import Fastify, { LogController } from 'fastify';
import { registerAccountRoutes } from './account/routes.js';
import { registerAddressRoutes } from './addresses/routes.js';
import { registerAuthRoutes } from './auth/routes.js';
import { registerBookingRoutes } from './bookings/routes.js';
import { createDatabase } from './database/database.js';
import { registerDeliveryRoutes } from './deliveries/routes.js';
import { registerLiveRoutes } from './live/routes.js';
import { registerSignalListener } from './live/signalListener.js';
import { registerPushDispatcher } from './notifications/pushDispatcher.js';
import { registerNotificationRoutes } from './notifications/routes.js';
import { registerAuthentication } from './plugins/authentication.js';
import { registerConnectionDrain } from './plugins/connectionDrain.js';
import { registerErrorHandlers, sendError, sendParserError, serializeErrorForLog } from './plugins/errors.js';
import { registerExpiryPurge } from './plugins/expiryPurge.js';
import { registerHandlerDrain } from './plugins/handlerDrain.js';
import { registerJsonHandling } from './plugins/json.js';
import { registerWriteTransactions } from './plugins/writeTransactions.js';
import { registerProductRoutes } from './products/routes.js';
import { registerSupplierRoutes } from './supplier/routes.js';

const BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

/**
 * Builds the API without listening. The caller owns `pool`. `plugins` are `[plugin, options]` pairs that must
 * see every route, such as the OpenAPI generator. `logger` holds pino options.
 */
export async function buildApp({ pool, config, smsSender, pushSender, plugins = [], logger = {} }) {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: sendParserError,
    // The TLS proxy keeps the access log.
    logController: new LogController({ disableRequestLogging: true }),
    logger: { ...logger, serializers: { err: serializeErrorForLog } },
  });
  app.decorate('database', createDatabase(pool));

  for (const [plugin, options] of plugins) await app.register(plugin, options);
  await app.register(helmet, { contentSecurityPolicy: false });

  registerConnectionDrain(app);
  registerJsonHandling(app);
  registerErrorHandlers(app);
  registerAuthentication(app);
  registerWriteTransactions(app);
  registerHandlerDrain(app);
  registerSignalListener(app, pool.options);
  registerPushDispatcher(app, pushSender);
  registerExpiryPurge(app);

  await app.register(registerLiveRoutes);
  await app.register(registerAuthRoutes, { config, smsSender });
  registerSupplierRoutes(app);
  registerAccountRoutes(app);
  registerProductRoutes(app);
  registerAddressRoutes(app);
  registerBookingRoutes(app);
  registerDeliveryRoutes(app);
  registerNotificationRoutes(app);
  return app;
}
