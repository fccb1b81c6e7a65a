import fastifyPlugin from 'fastify-plugin';
import { z } from 'zod';
import { errorSchema } from '../../src/http/schemas.js';

/**
 * Replies are built in SQL and not validated in production. This plugin checks each against its route's response
 * schema and appends any mismatch to `violations`. It also appends each route's "METHOD /path" to `routeNames`.
 */
export const replyCheckPlugin = fastifyPlugin(async (app, { violations, routeNames }) => {
  app.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') routeNames.add(`${method} ${url}`);
  });

  app.addHook('onSend', async (request, reply, payload) => {
    const { statusCode } = reply;
    const schema = statusCode >= 400 ? errorSchema : request.routeOptions.schema.response[statusCode];
    const { error } = (schema ?? z.never()).safeParse(payload ? JSON.parse(payload) : undefined);
    if (error) violations.push(`${request.method} ${request.url} ${statusCode}: ${z.prettifyError(error)}`);
  });
});
