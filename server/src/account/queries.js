import { buildInstantSql, buildObjectSql } from '../database/jsonSql.js';

const USER_COLUMNS = `
  id, phone, role, name, alt_phone AS "altPhone", email, active, push_enabled AS "pushEnabled",
  ${buildInstantSql('created_at')} AS "createdAt"`;

const DRIVER_COLUMNS = `
  ${USER_COLUMNS}, employee_code AS "employeeCode", trim_to_null(vehicle_number) AS "vehicleNumber"`;

const SELECT_ACCOUNT_SQL = `
  SELECT CASE role WHEN 'driver' THEN ${buildObjectSql(DRIVER_COLUMNS)} ELSE ${buildObjectSql(USER_COLUMNS)} END AS json
  FROM users LEFT JOIN driver_info ON user_id = id WHERE id = $1`;

const UPDATE_ACCOUNT_SQL =
  'UPDATE users SET name = $2, alt_phone = $3, email = $4, push_enabled = $5 WHERE id = $1';

export function getAccount(database, userId) {
  return database.queryJson(SELECT_ACCOUNT_SQL, [userId]);
}

/** Serializes a user's check-then-write sequences, across API instances and with the office. */
export async function lockUser(transaction, userId) {
  await transaction.queryRows('SELECT lock_user($1)', [userId]);
}

export async function updateAccount(transaction, userId, changes) {
  await lockUser(transaction, userId);
  const account = JSON.parse(await getAccount(transaction, userId));
  const { name, altPhone, email, pushEnabled } = { ...account, ...changes };
  await transaction.queryRows(UPDATE_ACCOUNT_SQL, [userId, name, altPhone, email, pushEnabled]);
  return getAccount(transaction, userId);
}
