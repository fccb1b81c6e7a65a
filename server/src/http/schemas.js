import { idSchema } from '@fullflame/domain';
import { z } from 'zod';
import { STATUS_BY_ERROR_CODE } from './ApiError.js';

export const instantSchema = z.iso.datetime();
export const idParamsSchema = z.strictObject({ id: idSchema });
export const emptyBodySchema = z.strictObject({}).nullish();
export const noContentSchema = z.undefined();

export const errorSchema = z
  .strictObject({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    attemptsRemaining: z.int().optional(),
    savedResult: z.unknown().optional(),
  })
  .meta({ id: 'Error' });

/** A query string whose parameters are all optional. An empty value (`?cursor=`) counts as absent. */
export function createQuerySchema(parameterSchemas) {
  const entries = Object.entries(parameterSchemas).map(([name, schema]) => [
    name,
    z.preprocess((value) => value || undefined, schema.optional()).optional(),
  ]);
  return z.strictObject(Object.fromEntries(entries));
}

export function createListSchema(itemSchema) {
  return z.strictObject({ items: z.array(itemSchema) });
}

export function createPageSchema(itemSchema) {
  return createListSchema(itemSchema).extend({ nextCursor: z.string().nullable() });
}
