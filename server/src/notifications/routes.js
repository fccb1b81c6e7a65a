import { deviceTokenSchema, idSchema } from '@fullflame/domain';
import { z } from 'zod';
import {
  createPageSchema,
  createQuerySchema,
  idParamsSchema,
  instantSchema,
  noContentSchema,
} from '../http/schemas.js';
import { listNotifications, saveDeviceToken, setNotificationRead } from './queries.js';

const notificationSchema = z
  .strictObject({
    id: z.guid(),
    userId: z.guid(),
    bookingId: z.guid().nullable(),
    title: z.string(),
    body: z.string(),
    read: z.boolean(),
    at: instantSchema,
  })
  .meta({ id: 'Notification' });

export function registerNotificationRoutes(app) {
  app.get('/notifications', {
    schema: {
      summary: 'List notifications, newest first',
      querystring: createQuerySchema({ cursor: idSchema }),
      response: { 200: createPageSchema(notificationSchema).extend({ unreadCount: z.int() }) },
    },
    handler: ({ user, query }) => listNotifications(app.database, user.id, query.cursor),
  });

  app.post('/notifications/:id/read', {
    schema: {
      summary: 'Mark a notification as read, with all older ones if `includesOlder`',
      params: idParamsSchema,
      body: z.strictObject({ includesOlder: z.boolean().optional() }).nullish(),
      response: { 204: noContentSchema },
    },
    async handler({ transaction, user, params, body }, reply) {
      await setNotificationRead(transaction, user.id, params.id, body?.includesOlder);
      reply.code(204);
    },
  });

  app.put('/device-token', {
    schema: {
      summary: "Register this sign-in's push token",
      body: deviceTokenSchema,
      response: { 204: noContentSchema },
    },
    async handler({ transaction, user, body }, reply) {
      await saveDeviceToken(transaction, user, body);
      reply.code(204);
    },
  });
}
