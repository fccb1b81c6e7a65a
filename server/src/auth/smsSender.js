import { getNationalNumber } from '@fullflame/domain';
import nodemailer from 'nodemailer';

const SEND_TIMEOUT_MS = 8000;
const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

/** Options in the URL take precedence in nodemailer, so the ones that must hold are written into it. */
export function buildTransportUrl(smtpUrl) {
  const url = new URL(smtpUrl);
  const isLoopback = LOOPBACK_HOST.test(url.hostname);
  url.searchParams.set('requireTLS', !isLoopback);
  url.searchParams.set('ignoreTLS', isLoopback);
  url.searchParams.set('opportunisticTLS', false);
  // The protocol log would contain codes and SMS_SUBJECT.
  url.searchParams.set('logger', false);
  // The defaults are minutes long.
  for (const name of ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(name, SEND_TIMEOUT_MS);
  }
  return url.href;
}

function buildRecipient({ gatewayTemplate, carrierTemplates }, phone, carrier) {
  const carrierKey = carrier?.trim().toUpperCase().replace(/\W+/g, '_');
  const template = carrierKey ? carrierTemplates.get(carrierKey) : gatewayTemplate;
  if (!template) throw new Error(`SMS_GATEWAY_TEMPLATE_${carrierKey} is not set for carrier "${carrier}".`);
  return template
    .replace('{national}', getNationalNumber(phone))
    .replace('{digits}', phone.slice(1))
    .replace('{e164}', phone);
}

/** nodemailer's timeouts apply to each step; this one covers the whole exchange. */
function sendWithTimeout(transport, message) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, SEND_TIMEOUT_MS, new Error(`SMTP send exceeded ${SEND_TIMEOUT_MS} ms.`));
    transport.sendMail(message, (error) => {
      clearTimeout(timer);
      if (!error) return resolve();
      // The text of a server's reply is left out of the log: it may quote the code or SMS_SUBJECT.
      const reason = error.response ? `reply ${error.responseCode}` : error.message;
      reject(new Error(`SMTP send failed at ${error.command} with ${error.code}: ${reason}`));
    });
  });
}

/** Sends sign-in codes through the supplier's mail-to-SMS gateway. */
export function createSmsSender(smsConfig) {
  const transport = nodemailer.createTransport(buildTransportUrl(smsConfig.smtpUrl));
  return {
    async sendCode({ phone, carrier, code }) {
      await sendWithTimeout(transport, {
        from: smsConfig.from,
        to: buildRecipient(smsConfig, phone, carrier),
        subject: smsConfig.subject,
        text: smsConfig.messageTemplate.replaceAll('{code}', code),
      });
    },
  };
}
