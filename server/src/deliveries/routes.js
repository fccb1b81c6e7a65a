import { dateSchema, deliveryNoteSchema, transitionSchema } from '@fullflame/domain';
import { bookingSchema, savedNoteSchema } from '../bookings/schemas.js';
import { createBatchLoader } from '../database/batching.js';
import { createQuerySchema, idParamsSchema } from '../http/schemas.js';
import { listDaySummaries, listDeliveries } from './driverDay.js';
import { addDeliveryNote } from './notes.js';
import { daySummarySchema, deliveryListSchema } from './schemas.js';
import { transitionBooking } from './transitions.js';

const config = { role: 'driver' };
const querystring = createQuerySchema({ date: dateSchema });

export function registerDeliveryRoutes(app) {
  // Starting this statement costs about as much as one driver's rows, so concurrent requests share it.
  const loadDaySummary = createBatchLoader((requests) => listDaySummaries(app.database, requests));

  app.get('/driver/deliveries', {
    config,
    schema: { summary: "List a day's stops", querystring, response: { 200: deliveryListSchema } },
    handler: ({ user, query }) => listDeliveries(app.database, user.id, query.date),
  });

  app.get('/driver/summary', {
    config,
    schema: { summary: "Get a day's counts and totals", querystring, response: { 200: daySummarySchema } },
    handler: ({ user, query }) => loadDaySummary({ driverId: user.id, date: query.date }),
  });

  app.post('/bookings/:id/transition', {
    config,
    schema: {
      summary: 'Start, complete or fail a delivery',
      params: idParamsSchema,
      body: transitionSchema,
      response: { 200: bookingSchema },
    },
    handler: ({ transaction, user, params, body }) => transitionBooking(transaction, user, params.id, body),
  });

  app.post('/bookings/:id/notes', {
    config,
    schema: {
      summary: 'Add a delivery note',
      params: idParamsSchema,
      body: deliveryNoteSchema,
      response: { 201: savedNoteSchema },
    },
    handler({ transaction, user, params, body }, reply) {
      reply.code(201);
      return addDeliveryNote(transaction, user.id, params.id, body);
    },
  });
}
