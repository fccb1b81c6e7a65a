import { z } from 'zod';
import { buildListSql } from '../database/jsonSql.js';
import { createListSchema } from '../http/schemas.js';

const LIST_PRODUCTS_SQL = buildListSql(`
  SELECT id, name, size_kg AS "sizeKg", unit_price AS "unitPrice", active
  FROM products WHERE active ORDER BY unit_price, name, id`);

const productSchema = z
  .strictObject({
    id: z.guid(),
    name: z.string(),
    sizeKg: z.number(),
    unitPrice: z.int(),
    active: z.boolean(),
  })
  .meta({ id: 'Product' });

export function registerProductRoutes(app) {
  app.get('/products', {
    schema: { summary: 'List active products', response: { 200: createListSchema(productSchema) } },
    handler: () => app.database.queryJson(LIST_PRODUCTS_SQL),
  });
}
