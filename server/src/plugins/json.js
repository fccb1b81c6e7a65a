import { validatorCompiler } from 'fastify-type-provider-zod';

const REPLY_HEADERS = { 'content-type': 'application/json; charset=utf-8', 'cache-control': 'no-store' };

/**
 * Requests are validated with zod. A handler returns JSON text built in SQL, or an object. Reply schemas feed the
 * OpenAPI document and the tests; applying them to every reply would cost throughput.
 */
export function registerJsonHandling(app) {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(() => JSON.stringify);

  // Many HTTP clients send the JSON content type with an empty body, which Fastify's parser rejects.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );

  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(REPLY_HEADERS);
    done();
  });
}
