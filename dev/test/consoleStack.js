import { startDevConsole } from '../console/server.js';
import { createHttpClient } from '../testing/httpClient.js';
import { startTestStack } from '../testing/testStack.js';

export const PREVIEW_URL = 'http://preview.test/';

/** The shared test stack with a dev console on a free port. The caller must call `close()`. */
export async function startConsoleStack() {
  const stack = await startTestStack();
  const devConsole = await startDevConsole({
    port: 0,
    databaseUrl: stack.database.url,
    previewUrl: PREVIEW_URL,
    smsMessages: stack.smsGateway.messages,
    pushes: stack.server.pushes,
  });
  return {
    ...stack,
    consoleUrl: devConsole.url,
    consoleApi: createHttpClient(devConsole.url),
    async close() {
      await devConsole.close();
      await stack.close();
    },
  };
}
