import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * A loopback SMTP server whose steps a test overrides in `handlers`: `onConnect()`, `onRcptTo()` and
 * `onMessage(source)`. A step is answered when its handler resolves, and refused when it rejects.
 */
export async function startScriptedSmtpServer(serverOptions) {
  const smtp = { handlers: {}, acceptedMessages: [] };
  const runHandler = async (name, value) => void (await smtp.handlers[name]?.(value));

  async function receiveMessage(stream) {
    const source = await text(stream);
    await runHandler('onMessage', source);
    smtp.acceptedMessages.push(source);
  }

  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username }, session, done) => done(null, { user: username }),
    onConnect: (session, done) => runHandler('onConnect').then(done, done),
    onRcptTo: (address, session, done) => runHandler('onRcptTo').then(done, done),
    onData: (stream, session, done) => receiveMessage(stream).then(done, done),
    ...serverOptions,
  });
  // The API resets a connection that it gives up on.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(smtp, {
    host: `127.0.0.1:${server.server.address().port}`,
    countConnections: () => server.connections.size,
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}

export function readSignInCode(messageSource) {
  return /\r\n\r\n(\d{6})/.exec(messageSource)[1];
}
