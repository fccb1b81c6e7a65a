import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { runAndRollBack } from './transactions.js';

/** A predefined role without table privileges that a database's owner may assume, so no CREATEROLE is needed. */
export const OFFICE_ROLE = 'pg_database_owner';

/** Runs the shipped grants script, with its variable substituted as psql would. */
export async function applyOfficeGrants(office, roleName = OFFICE_ROLE) {
  const script = await readFile(new URL('../../sql/office-grants.sql', import.meta.url), 'utf8');
  await office.query(script.replaceAll(':"office_role"', pg.escapeIdentifier(roleName)));
}

/** Runs `operation(query)` with the privileges of OFFICE_ROLE, then rolls back. */
export function runAsOfficeRole(office, operation) {
  return runAndRollBack(office, async (query) => {
    await query(`SET LOCAL ROLE ${OFFICE_ROLE}`);
    return operation(query);
  });
}
