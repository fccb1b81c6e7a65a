import { isUtf8 } from 'node:buffer';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { ApiError } from '../http/ApiError.js';

const REPLY_HEADERS = { 'content-type': 'application/json; charset=utf-8', 'cache-control': 'no-store' };

/**
 * Requests are validated with zod. A handler returns JSON text built in SQL, or an object. Reply schemas feed the
 * OpenAPI document and the tests; applying them to every reply would cost throughput.
 */
export function registerJsonHandling(app) {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(() => JSON.stringify);

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, body, done) => {
    // For a POST without a body, axios and curl send a form content type and other clients the JSON one.
    if (body.length === 0) return done(null);
    if (request.mediaType !== 'application/json' || !isUtf8(body)) {
      return done(
        new ApiError('validation_failed', 'The body must be UTF-8 with Content-Type application/json.'),
      );
    }
    parseJson(request, body.toString(), done);
  });

  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(REPLY_HEADERS);
    done();
  });
}
