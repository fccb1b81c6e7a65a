import { readFile } from 'node:fs/promises';
import path from 'node:path';
import Fastify from 'fastify';
import pg from 'pg';
import { LOOPBACK_HOST } from '../ports.js';
import { createOffice } from '../testing/office.js';
import { applyBookingAction, BOOKING_ACTIONS } from './bookingActions.js';
import { loadConsoleState } from './state.js';

const STATIC_FILES = {
  '/': './public/index.html',
  '/console.css': './public/console.css',
  '/main.js': './public/main.js',
  '/bookings.js': './public/bookings.js',
  '/dom.js': './public/dom.js',
  '/logo.svg': '../../mobile/assets/logo.svg',
  '/medium.ttf': '@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf',
  '/bold.ttf': '@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf',
};

const CONTENT_TYPES = {
  '.html': 'text/html; charset=utf-8',
  '.css': 'text/css',
  '.js': 'text/javascript',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
};

const RESPONSE_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'self'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

const ACTION_SCHEMA = {
  params: { type: 'object', properties: { actionName: { enum: Object.keys(BOOKING_ACTIONS) } } },
  body: { type: 'object' },
};

/**
 * The console has no sign-in, so another site open in the same browser must not reach it, directly or by DNS
 * rebinding. The page itself holds no data, and a link from anywhere may open it.
 */
function isTrustedRequest({ headers, socket, url }) {
  const { host, origin = `http://${host}`, 'sec-fetch-site': fetchSite = 'none' } = headers;
  return (
    [LOOPBACK_HOST, 'localhost'].some((hostname) => host === `${hostname}:${socket.localPort}`) &&
    origin === `http://${host}` &&
    (url === '/' || ['same-origin', 'none'].includes(fetchSite))
  );
}

/** Serves the stand-in for the SMS gateway and the back office. `smsMessages` and `pushes` are live arrays. */
export async function startDevConsole({ port, databaseUrl, previewUrl, smsMessages, pushes }) {
  const office = createOffice(databaseUrl);
  const app = Fastify({ forceCloseConnections: true });
  app.addHook('onClose', office.close);

  app.addHook('onRequest', async (request, reply) => {
    reply.headers(RESPONSE_HEADERS);
    if (isTrustedRequest(request)) return;
    return reply
      .code(403)
      .send({ message: 'The dev console accepts only same-origin requests on loopback.' });
  });

  for (const [route, specifier] of Object.entries(STATIC_FILES)) {
    const fileUrl = new URL(import.meta.resolve(specifier));
    app.get(route, (request, reply) => {
      reply.type(CONTENT_TYPES[path.extname(specifier)]);
      return readFile(fileUrl);
    });
  }

  app.get('/state', () => loadConsoleState(office, { previewUrl, smsMessages, pushes }));

  app.post('/bookings/:number/:actionName', { schema: ACTION_SCHEMA }, async ({ params, body }, reply) => {
    try {
      if (await applyBookingAction(office, params, body)) return reply.code(204).send();
      return reply.code(404).send({ message: `Booking ${params.number} does not exist.` });
    } catch (error) {
      if (!(error instanceof pg.DatabaseError)) throw error;
      return reply.code(409).send({ message: `The database refused: ${error.message}` });
    }
  });

  return { url: await app.listen({ host: LOOPBACK_HOST, port }), close: () => app.close() };
}
