import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.js';
import { createSmsSender } from './auth/smsSender.js';
import { parseServerConfig } from './config.js';
import { createPool } from './database/pool.js';
import { createSocketPushSender } from './notifications/socketPushSender.js';
import { runCommand } from './runCommand.js';
import { assertDatabaseReady } from './startupChecks.js';

// Longer than the slowest request, which is a code request that waits for SMTP.
const SHUTDOWN_TIMEOUT_MS = 15_000;

await runCommand('start', async (environment) => {
  const config = parseServerConfig(environment);
  const pool = createPool(config.databaseUrl);
  await assertDatabaseReady(pool);

  const app = await buildApp({
    pool,
    config,
    smsSender: createSmsSender(config.sms),
    pushSender: createSocketPushSender(pool),
  });
  await app.listen({ host: config.host, port: config.port }).catch((error) => {
    throw new Error(`${error.message}. Set HOST and PORT to a free local address.`);
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, 'Shutting down after an uncaught error');
    await app.close();
    await pool.end();
  });
});
