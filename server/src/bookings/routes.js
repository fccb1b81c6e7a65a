import { bookingCreateSchema, idSchema } from '@fullflame/domain';
import { z } from 'zod';
import { createPageSchema, createQuerySchema, emptyBodySchema, idParamsSchema } from '../http/schemas.js';
import { createBooking } from './createBooking.js';
import { cancelOwnBooking, getBooking, listBookings } from './queries.js';
import { bookingRowSchema, bookingSchema } from './schemas.js';

const config = { role: 'customer' };

export function registerBookingRoutes(app) {
  app.post('/bookings', {
    config,
    schema: { summary: 'Book cylinders', body: bookingCreateSchema, response: { 201: bookingSchema } },
    handler({ transaction, user, body }, reply) {
      reply.code(201);
      return createBooking(transaction, user, body);
    },
  });

  app.get('/bookings', {
    config,
    schema: {
      summary: 'List bookings, newest first',
      querystring: createQuerySchema({ status: z.enum(['active', 'history']), cursor: idSchema }),
      response: { 200: createPageSchema(bookingRowSchema) },
    },
    handler: ({ user, query }) => listBookings(app.database, user.id, query),
  });

  app.get('/bookings/:id', {
    schema: {
      summary: 'Get a booking, as its customer or its driver',
      params: idParamsSchema,
      response: { 200: bookingSchema },
    },
    handler: ({ user, params }) => getBooking(app.database, user, params.id),
  });

  app.post('/bookings/:id/cancel', {
    config,
    schema: {
      summary: 'Cancel a requested or confirmed booking',
      params: idParamsSchema,
      body: emptyBodySchema,
      response: { 200: bookingSchema },
    },
    handler: ({ transaction, user, params }) => cancelOwnBooking(transaction, user, params.id),
  });
}
