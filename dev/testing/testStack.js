import { createTemporaryDatabase } from '../database/postgres.js';
import { startSmsGateway } from '../fakes/smsGateway.js';
import { buildLocalEnvironment, startLocalApi } from '../localApi.js';
import { createClock } from './clock.js';
import { createFactories, SUPPLIER_SETTINGS } from './factories.js';
import { createHttpClient } from './httpClient.js';
import { createOffice } from './office.js';

/**
 * Starts a new database with one supplier and one product at ₹900, an SMTP server, and the API on a free port.
 * `startApi({ environment, plugins, logger })` must resolve to `{ url, close }`. The caller must call `close()`.
 */
export async function startTestStack({ environmentOverrides, plugins, startApi = startLocalApi } = {}) {
  const database = await createTemporaryDatabase();
  const office = createOffice(database.url);
  await office.insertRow('supplier_settings', SUPPLIER_SETTINGS);
  const product = await office.insertRow('products', { name: 'Refill', size_kg: 14.2, unit_price: 90000 });

  const smsGateway = await startSmsGateway();
  const environment = {
    ...buildLocalEnvironment({ databaseUrl: database.url, smtpUrl: smsGateway.url }),
    PORT: '0',
    AUTH_RATE_LIMIT_PER_MINUTE: '100000',
    ...environmentOverrides,
  };
  const server = await startApi({ environment, plugins, logger: { level: 'error' } });

  return {
    database,
    office,
    product,
    smsGateway,
    environment,
    server,
    publicApi: createHttpClient(server.url),
    clock: createClock(office),
    ...createFactories({ office, apiUrl: server.url, product }),
    async close() {
      await server.close();
      await Promise.all([smsGateway.close(), office.close()]);
      await database.drop();
    },
  };
}
