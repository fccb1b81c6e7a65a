import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { startTestStack } from './testStack.js';
import { waitUntil } from './waitUntil.js';
import { addDatabaseProxy } from './databaseProxy.js';

export const REPOSITORY_ROOT = path.join(import.meta.dirname, '../..');
const START_TIMEOUT_MS = 60_000;

/** `exitCode` is a promise. `getOutput()` returns stdout and stderr so far. */
function spawnCommand(command, commandArguments, environment, options) {
  const { PATH, HOME, USER, PGPASSWORD } = process.env;
  const env = { PATH, HOME, USER, PGPASSWORD, ...environment };
  const child = spawn(command, commandArguments, { env, ...options });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  return { child, getOutput: () => output, exitCode: once(child, 'close').then(([code]) => code) };
}

/** Runs the production entry in a directory that has no `.env`. */
export function spawnServer(environment) {
  const entryPath = path.join(REPOSITORY_ROOT, 'server/src/main.js');
  return spawnCommand(process.execPath, [entryPath], environment, { cwd: import.meta.dirname });
}

/** Runs a root script in a process group of its own. */
export function spawnNpmScript(scriptName, environment) {
  const npmArguments = ['run', '--silent', '--no-update-notifier', scriptName];
  return spawnCommand('npm', npmArguments, environment, { cwd: REPOSITORY_ROOT, detached: true });
}

/** Resolves to the URL that `serverProcess` logs when it starts listening. */
export function waitForListenUrl({ child, getOutput }) {
  return waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`The server exited with ${child.exitCode}: ${getOutput()}`);
    return /listening at (http:[^"]+)"/.exec(getOutput())?.[1];
  }, START_TIMEOUT_MS);
}

/** A `startApi` for startTestStack. `close()` sends SIGKILL. */
export async function startServerProcess({ environment }) {
  const serverProcess = spawnServer(environment);
  return {
    ...serverProcess,
    url: await waitForListenUrl(serverProcess),
    async close() {
      serverProcess.child.kill('SIGKILL');
      await serverProcess.exitCode;
    },
  };
}

/** A test stack whose API is the production entry, connected through `stack.server.proxy`. */
export function startProcessStack(environmentOverrides) {
  return startTestStack({ environmentOverrides, startApi: addDatabaseProxy(startServerProcess) });
}
