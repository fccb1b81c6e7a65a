import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { it } from 'node:test';
import { startCheckedStack } from '../support/checkedStack.js';
import { applyOfficeGrants, runAsOfficeRole } from '../support/officeRole.js';

const { office, createBooking, createDriver } = await startCheckedStack();
const guideText = await readFile(new URL('../../../docs/back-office.md', import.meta.url), 'utf8');

it("every SQL example runs in order as the office's role, and affects or returns a row", async () => {
  // The examples refer to these bookings by number, and insert the supplier's settings themselves.
  await office.query('ALTER TABLE bookings ALTER serial_number RESTART 124');
  const driver = await createDriver();
  for (const status of ['requested', 'failed', 'delivered']) await createBooking({ status, driver });
  await createBooking({ status: 'failed', driver });
  await office.query('DELETE FROM supplier_settings');
  await applyOfficeGrants(office);

  const statements = guideText
    .match(/(?<=```sql)[^`]+/g)
    .flatMap((block) => block.split(/;$/m))
    .filter((statement) => statement.trim());
  const lastRows = await runAsOfficeRole(office, async (query) => {
    let rows;
    for (const statement of statements) {
      rows = await query(/^(INSERT|UPDATE)/m.test(statement) ? `${statement} RETURNING 1` : statement);
      assert.notEqual(rows.length, 0, `No row for: ${statement}`);
    }
    await query('SET CONSTRAINTS ALL IMMEDIATE');
    return rows;
  });
  assert.deepEqual(lastRows, [
    { name: 'Ravi Das', delivered_count: 1, failed_count: 1, cash_collected: '90000', empties_collected: 2 },
  ]);
});

it('lists exactly the FF error codes that the database raises', async () => {
  const [{ source }] = await office.query(
    "SELECT string_agg(prosrc, '') AS source FROM pg_proc WHERE pronamespace = 'public'::regnamespace",
  );
  assert.deepEqual(new Set(guideText.match(/FF\d{3}/g)), new Set(source.match(/FF\d{3}/g)));
});
