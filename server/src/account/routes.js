import { accountUpdateSchema } from '@fullflame/domain';
import { normalizePhoneField } from '../supplier/phoneFields.js';
import { getAccount, updateAccount } from './queries.js';
import { userSchema } from './schemas.js';

export function registerAccountRoutes(app) {
  app.get('/me', {
    schema: { summary: "Get the caller's account", response: { 200: userSchema } },
    handler: ({ user }) => getAccount(app.database, user.id),
  });

  app.patch('/me', {
    config: { role: 'customer' },
    schema: {
      summary: "Update the caller's account",
      body: accountUpdateSchema,
      response: { 200: userSchema },
    },
    async handler({ transaction, user, body }) {
      return updateAccount(transaction, user.id, await normalizePhoneField(transaction, body, 'altPhone'));
    },
  });
}
