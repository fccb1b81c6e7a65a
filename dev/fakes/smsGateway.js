import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../ports.js';

/** Starts a loopback SMTP server that stands in for the mail-to-SMS gateway and records what it receives. */
export async function startSmsGateway() {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then((mail) => {
        messages.push({
          from: session.envelope.mailFrom.address,
          to: session.envelope.rcptTo[0].address,
          subject: mail.subject ?? '',
          text: mail.text.trim(),
          code: /\d{6}/.exec(mail.text)?.[0],
          receivedAt: new Date(),
        });
        done();
      }, done);
    },
  });
  // A client that disconnects mid-message would otherwise raise an unhandled error event.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening');

  return {
    url: `smtp://${LOOPBACK_HOST}:${smtpServer.server.address().port}`,
    messages,
    /** Messages for an E.164 `phone`, oldest first, assuming a `{digits}@...` gateway template. */
    listMessages: (phone) => messages.filter((message) => message.to.startsWith(`${phone.slice(1)}@`)),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
