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
// close-with-grace aborts on a second signal. Ctrl-C and systemd cause two, because npm forwards its own copy.
const STOP_SIGNALS = ['SIGTERM', 'SIGINT'];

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
  const { close } = closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger: app.log, skip: STOP_SIGNALS },
    async ({ err }) => {
      if (err) app.log.error({ err }, 'Shutting down after an uncaught error');
      await app.close();
      await pool.end();
    },
  );
  for (const signal of STOP_SIGNALS) process.on(signal, () => closeWithGrace.closing || close());

  await app.listen({ host: config.host, port: config.port }).catch((error) => {
    throw new Error(`${error.message}. Set HOST and PORT to a free local address.`);
  });
});
