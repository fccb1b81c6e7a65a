import { z } from 'zod';

const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;
const DATE_MESSAGE = 'Use a date in the form YYYY-MM-DD.';

/** A UUID, in lower case so that it compares equal to the ids that PostgreSQL returns. */
export const idSchema = z.guid({ error: 'Use a UUID.' }).toLowerCase();

// ISO 8601 allows year 0000; PostgreSQL does not.
export const dateSchema = z.iso
  .date({ error: DATE_MESSAGE })
  .refine((date) => !date.startsWith('0000'), { error: DATE_MESSAGE });

export const versionSchema = z.int().min(1).max(MAX_POSTGRES_INTEGER);

/** An integer from `min` to `max`. `rangeMessage` would mislead a client that sends "2", so text has its own. */
export function createCountSchema(min, max, rangeMessage) {
  return z
    .int({
      error: ({ input }) => (typeof input === 'string' && input ? 'Send this as a number.' : rangeMessage),
    })
    .min(min, { error: rangeMessage })
    .max(max, { error: rangeMessage });
}
