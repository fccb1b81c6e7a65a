import { addressCreateSchema, addressUpdateSchema, idSchema } from '@fullflame/domain';
import {
  createListSchema,
  createQuerySchema,
  emptyBodySchema,
  idParamsSchema,
  noContentSchema,
} from '../http/schemas.js';
import { normalizePhoneField } from '../supplier/phoneFields.js';
import { createAddress, deleteAddress, listAddresses, restoreAddress, updateAddress } from './queries.js';
import { addressSchema } from './schemas.js';

const config = { role: 'customer' };

export function registerAddressRoutes(app) {
  app.get('/addresses', {
    config,
    schema: {
      summary: 'List addresses: the default, then oldest first',
      response: { 200: createListSchema(addressSchema) },
    },
    handler: ({ user }) => listAddresses(app.database, user.id),
  });

  app.post('/addresses', {
    config,
    schema: { summary: 'Add an address', body: addressCreateSchema, response: { 201: addressSchema } },
    async handler({ transaction, user, body }, reply) {
      reply.code(201);
      return createAddress(
        transaction,
        user.id,
        await normalizePhoneField(transaction, body, 'contactPhone'),
      );
    },
  });

  app.patch('/addresses/:id', {
    config,
    schema: {
      summary: 'Edit an address or make it the default',
      params: idParamsSchema,
      body: addressUpdateSchema,
      response: { 200: addressSchema },
    },
    async handler({ transaction, user, params, body }) {
      const changes = await normalizePhoneField(transaction, body, 'contactPhone');
      return updateAddress(transaction, user.id, params.id, changes);
    },
  });

  app.delete('/addresses/:id', {
    config,
    schema: {
      summary: 'Soft-delete an address',
      params: idParamsSchema,
      querystring: createQuerySchema({ newDefaultId: idSchema }),
      response: { 204: noContentSchema },
    },
    async handler({ transaction, user, params, query }, reply) {
      await deleteAddress(transaction, user.id, params.id, query.newDefaultId);
      reply.code(204);
    },
  });

  app.post('/addresses/:id/restore', {
    config,
    schema: {
      summary: 'Restore a deleted address',
      params: idParamsSchema,
      body: emptyBodySchema,
      response: { 200: addressSchema },
    },
    handler: ({ transaction, user, params }) => restoreAddress(transaction, user.id, params.id),
  });
}
