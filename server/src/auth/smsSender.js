import { getNationalNumber } from '@fullflame/domain';
import nodemailer from 'nodemailer';

const SEND_TIMEOUT_MS = 8000;
const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;
const REMOTE_TLS_OPTIONS = { requireTLS: true, ignoreTLS: false, opportunisticTLS: false };
// A local relay may take a password only over TLS, with a certificate that does not name the loopback address.
const LOOPBACK_TLS_OPTIONS = { requireTLS: false, opportunisticTLS: true, 'tls.rejectUnauthorized': false };

/** Options in the URL take precedence in nodemailer, so the ones that must hold are written into it. */
export function buildTransportUrl(smtpUrl) {
  const url = new URL(smtpUrl);
  const tlsOptions = LOOPBACK_HOST.test(url.hostname) ? LOOPBACK_TLS_OPTIONS : REMOTE_TLS_OPTIONS;
  for (const [name, value] of Object.entries(tlsOptions)) url.searchParams.set(name, value);
  // The protocol log would contain codes and SMS_SUBJECT.
  url.searchParams.set('logger', false);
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

/** The text of a server's reply is left out: it may quote the code or SMS_SUBJECT, and the error is logged. */
function throwRedactedError({ response, responseCode, command, code, message }) {
  throw new Error(
    `SMTP send failed with ${code}: ${response ? `reply ${responseCode} to ${command}` : message}`,
  );
}

/** Sends sign-in codes through the supplier's mail-to-SMS gateway. */
export function createSmsSender(smsConfig) {
  const transport = nodemailer.createTransport(buildTransportUrl(smsConfig.smtpUrl));
  return {
    async sendCode({ phone, carrier, code }) {
      await transport
        .sendMail({
          from: smsConfig.from,
          to: buildRecipient(smsConfig, phone, carrier),
          subject: smsConfig.subject,
          text: smsConfig.messageTemplate.replaceAll('{code}', code),
          // nodemailer's own timeouts apply to each step, and are minutes long.
          signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
        })
        .catch(throwRedactedError);
    },
  };
}
