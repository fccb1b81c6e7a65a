import { getNationalNumber } from '@fullflame/domain';
import { parseDatabaseUrl } from '@fullflame/server/src/config.js';
import { startDevConsole } from './console/server.js';
import { prepareDevDatabase } from './database/devDatabase.js';
import { getDevDatabaseUrl } from './database/postgres.js';
import { startSmsGateway } from './fakes/smsGateway.js';
import { buildLocalEnvironment, startLocalApi } from './localApi.js';
import { assertPortFree, LOOPBACK_HOST } from './ports.js';
import { spawnPreviewServer } from './previewServer.js';
import { TEST_LOGINS } from './seed/testLogins.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

function formatBanner({ previewUrl, consoleUrl, apiUrl }) {
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ phone, role, description }) => `  ${getNationalNumber(phone)}   ${role.padEnd(8)}   ${description}`,
  );
  return `
Fullflame is running. Press Ctrl-C to stop.

  App           ${previewUrl}   (blank for up to a minute on the first run, while it is bundled)
  Dev console   ${consoleUrl}   (sign-in codes and the back office)
  API           ${apiUrl}

Open the app, enter one of these numbers, and read its code in the dev console:

${loginLines.join('\n')}
`;
}

async function startBackend(ports, previewUrl) {
  const databaseUrl = parseDatabaseUrl({ DATABASE_URL: getDevDatabaseUrl() });
  await prepareDevDatabase(databaseUrl);
  const smsGateway = await startSmsGateway();
  // No other variable is inherited, so a real SMTP_URL in .env never receives mail.
  const environment = {
    ...buildLocalEnvironment({ databaseUrl, smtpUrl: smsGateway.url }),
    PORT: String(ports.api),
  };
  const api = await startLocalApi({ environment, logger: { level: 'warn' } });
  const devConsole = await startDevConsole({
    port: ports.console,
    databaseUrl,
    previewUrl,
    smsMessages: smsGateway.messages,
    pushes: api.pushes,
  });
  return { apiUrl: api.url, consoleUrl: devConsole.url };
}

/** Serves the preview, the API and the dev console on `ports` until a signal or a failure ends the process. */
export async function runDevCommand(ports) {
  let previewServer;
  let isStopping = false;

  // Metro is the only child process. Everything else ends with this one, and an unfinished seed rolls back.
  async function stopProcess(error) {
    if (isStopping) return;
    isStopping = true;
    if (error) console.error(`Fullflame cannot run: ${error.message}`);
    await previewServer?.close();
    process.exit(error ? 1 : 0);
  }
  for (const signal of STOP_SIGNALS) process.on(signal, () => stopProcess());

  try {
    for (const port of Object.values(ports)) await assertPortFree(port);
    const previewUrl = `http://${LOOPBACK_HOST}:${ports.preview}`;
    const { apiUrl, consoleUrl } = await startBackend(ports, previewUrl);
    previewServer = spawnPreviewServer(previewUrl);
    previewServer.listening.then(() => console.log(formatBanner({ previewUrl, consoleUrl, apiUrl })));
    const [exitCode, signal] = await previewServer.exited;
    throw new Error(`the preview server ("expo start" in dev/preview) exited with ${signal ?? exitCode}.`);
  } catch (error) {
    await stopProcess(error);
  }
}
