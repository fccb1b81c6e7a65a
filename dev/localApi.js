import cors from '@fastify/cors';
import { buildApp } from '@fullflame/server/src/app.js';
import { createSmsSender } from '@fullflame/server/src/auth/smsSender.js';
import { parseServerConfig } from '@fullflame/server/src/config.js';
import { createPool } from '@fullflame/server/src/database/pool.js';
import { createSocketPushSender } from '@fullflame/server/src/notifications/socketPushSender.js';
import { createRecordingPushSender } from './fakes/pushSender.js';
import { LOOPBACK_HOST } from './ports.js';

// Only the browser preview needs CORS. The plugin's default methods are GET, HEAD and POST.
const CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
  methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['Retry-After'],
  maxAge: 7200,
};

/** The server's required environment variables, for a local database and SMTP server. */
export function buildLocalEnvironment({ databaseUrl, smtpUrl }) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    SMS_FROM: 'codes@fullflame.test',
    SMS_GATEWAY_TEMPLATE: '{digits}@sms.fullflame.test',
    CODE_HASH_SECRET: 'local-development-secret-not-for-production',
  };
}

/** Starts the API on loopback with CORS and a recording PushSender. `environment` holds the server's variables. */
export async function startLocalApi({ environment, plugins = [], logger }) {
  const config = parseServerConfig(environment);
  const pool = createPool(config.databaseUrl);
  const pushSender = createRecordingPushSender(createSocketPushSender(pool));
  const app = await buildApp({
    pool,
    config,
    smsSender: createSmsSender(config.sms),
    pushSender,
    plugins: [[cors, CORS_OPTIONS], ...plugins],
    logger,
  });
  const url = await app.listen({ host: LOOPBACK_HOST, port: config.port });
  return {
    app,
    url,
    pushes: pushSender.messages,
    async close() {
      await app.close();
      await pool.end();
    },
  };
}
