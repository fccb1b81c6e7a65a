import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { createTemporaryDatabase } from '../database/postgres.js';
import { assertPortFree, LOOPBACK_HOST } from '../ports.js';
import { TEST_LOGINS } from '../seed/testLogins.js';
import { createHttpClient, readSuccessBody } from '../testing/httpClient.js';
import { waitUntil } from '../testing/waitUntil.js';

const STARTUP_TIMEOUT_MS = 180_000;

let database;
before(async () => (database = await createTemporaryDatabase({ isMigrated: false })));
after(() => database.drop());

async function startTcpServer(handleConnection) {
  const server = net.createServer(handleConnection);
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return { port: server.address().port, close: () => once(server.close(), 'close') };
}

async function findFreePorts(count) {
  const servers = await Promise.all(Array.from({ length: count }, () => startTcpServer()));
  await Promise.all(servers.map((server) => server.close()));
  return servers.map((server) => server.port);
}

/** Runs the command of main.js in a child process, on free ports. */
async function spawnDevCommand(context, { environment, portOverrides } = {}) {
  const freePorts = await findFreePorts(3);
  const ports = { preview: freePorts[0], api: freePorts[1], console: freePorts[2], ...portOverrides };
  const script = `import(${JSON.stringify(import.meta.resolve('../devCommand.js'))})
    .then(({ runDevCommand }) => runDevCommand(${JSON.stringify(ports)}))`;
  const child = spawn(process.execPath, ['--eval', script], {
    env: { ...process.env, DATABASE_URL: database.url, ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  // Metro inherits stderr, so "close" fires only once Metro has ended too.
  const exitCode = once(child, 'close').then(([code]) => code);
  context.after(() => child.kill() && exitCode);
  return { child, ports, output, exitCode };
}

async function startDevCommand(context, options) {
  const command = await spawnDevCommand(context, options);
  const { child, output } = command;
  await waitUntil(() => output.stdout.includes('is running') || child.exitCode !== null, STARTUP_TIMEOUT_MS);
  assert.equal(child.exitCode, null, output.stderr);
  return command;
}

async function assertStartupFailure(context, options, expectedStderr) {
  const { output, exitCode } = await spawnDevCommand(context, options);
  assert.equal(await exitCode, 1);
  assert.match(output.stderr, expectedStderr);
  assert.equal(output.stderr.trim().split('\n').length, 2);
  assert.equal(output.stdout, '');
}

test('prints its URLs, and a test login signs in with the code in the console, whatever SMTP_URL is', async (context) => {
  const [closedPort] = await findFreePorts(1);
  const environment = { SMTP_URL: `smtp://${LOOPBACK_HOST}:${closedPort}` };
  const { output } = await startDevCommand(context, { environment });
  const readUrl = (label) => new RegExp(`${label} +(http\\S+)`).exec(output.stdout)[1];
  const api = createHttpClient(readUrl('API'));
  const { phone, name } = TEST_LOGINS.firstDriver;

  await readSuccessBody(api.post('/auth/request-code', { phone }));
  const { codes, previewUrl } = await readSuccessBody(createHttpClient(readUrl('Dev console')).get('/state'));
  const { user } = await readSuccessBody(api.post('/auth/verify', { phone, code: codes[0].code }));
  assert.equal(user.name, name);
  assert.equal(previewUrl, readUrl('App'));
  assert.match(await (await fetch(previewUrl)).text(), /<script src="[^"]*platform=web/);
});

// Only Linux routes all of 127.0.0.0/8 to loopback. A wildcard listener would occupy 127.0.0.2 too.
test('binds no address but 127.0.0.1', { skip: process.platform !== 'linux' }, async (context) => {
  const { ports } = await startDevCommand(context);
  for (const port of Object.values(ports)) {
    await assert.rejects(assertPortFree(port), /is in use/);
    await assertPortFree(port, '127.0.0.2');
  }
});

test('Metro caches only in a directory of the current OS user', async (context) => {
  const temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), 'fullflame-test-'));
  const { child, exitCode } = await startDevCommand(context, { environment: { TMPDIR: temporaryDirectory } });
  context.after(() => rm(temporaryDirectory, { recursive: true }));
  child.kill();
  await exitCode;
  const metroEntries = (await readdir(temporaryDirectory)).filter((name) => name.includes('metro'));
  assert.deepEqual(metroEntries, [`fullflame-metro-${os.userInfo().uid}`]);
});

for (const signal of ['SIGINT', 'SIGTERM']) {
  test(`${signal} stops every server`, async (context) => {
    const { child, ports, exitCode } = await startDevCommand(context);
    child.kill(signal);
    assert.equal(await exitCode, 0);
    for (const port of Object.values(ports)) await assertPortFree(port);
  });
}

for (const serverName of ['preview', 'api', 'console']) {
  test(`the ${serverName} port in use is reported with its fix`, async (context) => {
    const { port, close } = await startTcpServer();
    context.after(close);
    const expectedStderr = new RegExp(`port ${port} is in use.*\n.*lsof -i :${port}`);
    await assertStartupFailure(context, { portOverrides: { [serverName]: port } }, expectedStderr);
  });
}

test('a missing database server is reported with its fix', async (context) => {
  const [closedPort] = await findFreePorts(1);
  const environment = { DATABASE_URL: `postgres://asha@${LOOPBACK_HOST}:${closedPort}/fullflame_dev` };
  await assertStartupFailure(context, { environment }, /no PostgreSQL server .*\n.*service postgresql start/);
});

test('a missing role is reported with its fix', async (context) => {
  // A real server's reply depends on its pg_hba.conf. This stub sends the ErrorResponse of peer authentication.
  const fields = 'SFATAL\0C28000\0Mrole "asha" does not exist\0\0';
  const errorResponse = `E\0\0\0${String.fromCharCode(fields.length + 4)}${fields}`;
  const { port, close } = await startTcpServer((socket) =>
    socket.once('data', () => socket.end(errorResponse)),
  );
  context.after(close);
  const environment = { DATABASE_URL: `postgres://asha@${LOOPBACK_HOST}:${port}/fullflame_dev` };
  await assertStartupFailure(
    context,
    { environment },
    /role "asha" does not exist.*\n.*createuser --createdb asha/,
  );
});
