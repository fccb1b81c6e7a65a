import { z } from 'zod';
import { buildInstantSql, buildObjectSql } from '../database/jsonSql.js';
import { instantSchema, noContentSchema } from '../http/schemas.js';

const SELECT_CONFIG_SQL = `
  SELECT ${buildObjectSql(`
    name AS "supplierName", country_code AS "countryCode", currency_code AS "currencyCode",
    time_zone AS "timeZone", office_phone AS "officePhone",
    ${buildObjectSql('map_center_lat AS lat, map_center_lng AS lng')} AS "mapCenter",
    today, ${buildInstantSql('get_day_start(today + 1, time_zone)')} AS "todayEndsAt",
    ${buildInstantSql('get_current_time()')} AS "serverTime",
    extract(epoch FROM timezone(time_zone, get_current_time()) - timezone('UTC', get_current_time()))::integer / 60
      AS "utcOffsetMinutes"`)} AS json
  FROM supplier_settings JOIN supplier_calendar USING (time_zone)`;

const configSchema = z.strictObject({
  supplierName: z.string(),
  countryCode: z.string(),
  currencyCode: z.string(),
  timeZone: z.string(),
  officePhone: z.string(),
  mapCenter: z.strictObject({ lat: z.number(), lng: z.number() }),
  today: z.iso.date(),
  todayEndsAt: instantSchema,
  serverTime: instantSchema.describe('Lets a phone with a wrong clock find the end of the day'),
  utcOffsetMinutes: z.int().describe('The current UTC offset of timeZone'),
});

export function registerSupplierRoutes(app) {
  app.get('/health', {
    config: { isPublic: true },
    schema: { summary: 'Check the API and its database', response: { 204: noContentSchema } },
    async handler(request, reply) {
      await app.database.queryRows('SELECT 1');
      reply.code(204);
    },
  });

  app.get('/config', {
    config: { isPublic: true },
    schema: { summary: "Get the supplier's settings and date", response: { 200: configSchema } },
    handler: () => app.database.queryJson(SELECT_CONFIG_SQL),
  });
}
