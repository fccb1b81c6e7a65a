import rateLimit from '@fastify/rate-limit';
import { codeRequestSchema, codeVerificationSchema } from '@fullflame/domain';
import { z } from 'zod';
import { userSchema } from '../account/schemas.js';
import { ApiError } from '../http/ApiError.js';
import { emptyBodySchema, noContentSchema } from '../http/schemas.js';
import { normalizePhoneField } from '../supplier/phoneFields.js';
import { createSignInCodeService } from './signInCodes.js';
import { deleteSignIn } from './signIns.js';

export async function registerAuthRoutes(app, { config, smsSender }) {
  const { database } = app;
  const codeService = createSignInCodeService({ database, smsSender, codeHashSecret: config.codeHashSecret });

  await app.register(rateLimit, {
    global: false,
    max: config.authRateLimitPerMinute,
    timeWindow: 60_000,
    errorResponseBuilder: (request, { max }) =>
      new ApiError('rate_limited', `The limit is ${max} sign-in requests a minute for each client address.`),
  });
  const publicRouteOptions = { config: { isPublic: true }, onRequest: app.rateLimit() };

  app.post('/auth/request-code', {
    ...publicRouteOptions,
    schema: { summary: 'Send a sign-in code', body: codeRequestSchema, response: { 204: noContentSchema } },
    async handler({ body }, reply) {
      const { phone } = await normalizePhoneField(database, body, 'phone');
      await codeService.sendCode(phone);
      reply.code(204);
    },
  });

  app.post('/auth/verify', {
    ...publicRouteOptions,
    schema: {
      summary: 'Exchange a sign-in code for a token',
      body: codeVerificationSchema,
      response: { 200: z.strictObject({ token: z.string(), user: userSchema }) },
    },
    async handler({ body }) {
      const { phone, code } = await normalizePhoneField(database, body, 'phone');
      return codeService.verifyCode(phone, code);
    },
  });

  app.post('/auth/sign-out', {
    config: { ignoresIdempotencyKey: true },
    schema: { summary: 'End this sign-in', body: emptyBodySchema, response: { 204: noContentSchema } },
    async handler({ transaction, user }, reply) {
      await deleteSignIn(transaction, user.signInId);
      reply.code(204);
    },
  });
}
