import assert from 'node:assert/strict';
import { readSuccessBody } from '../../../dev/testing/httpClient.js';
import { assertProperties } from './assertions.js';

const SELECT_OFFICE_TOTALS_SQL = `
  SELECT delivered_count AS "deliveredCount", failed_count AS "failedCount",
    cash_collected::float8 AS "cashCollected", empties_collected AS "emptiesCollected"
  FROM driver_daily_totals WHERE driver_id = $1 AND date = $2`;

const EMPTY_TOTALS = { deliveredCount: 0, failedCount: 0, cashCollected: 0, emptiesCollected: 0 };

/** Returns a day's `summary` and `stops`, having asserted that they agree with each other and the office's view. */
export async function readDriverDay(office, driver, date = '') {
  const summary = await readSuccessBody(driver.api.get(`/driver/summary?date=${date}`));
  const list = await readSuccessBody(driver.api.get(`/driver/deliveries?date=${date}`));
  const [officeTotals = EMPTY_TOTALS] = await office.query(SELECT_OFFICE_TOTALS_SQL, [driver.id, list.date]);
  assertProperties(summary, { date: list.date, ...officeTotals });
  assert.equal(summary.assignedCount, summary.remainingCount + summary.deliveredCount + summary.failedCount);
  assert.equal(summary.assignedCount, list.items.length + summary.reassignedCount);
  return { summary, stops: list.items };
}
