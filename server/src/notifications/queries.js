import { lockUser } from '../account/queries.js';
import { buildInstantSql } from '../database/jsonSql.js';
import { createPageQuery } from '../database/pageSql.js';
import { createNotFoundError } from '../http/ApiError.js';

const MARK_READ_SQL = 'UPDATE notifications SET read = true WHERE id = $1 AND user_id = $2 RETURNING id';

const MARK_OLDER_READ_SQL = `
  UPDATE notifications SET read = true
  WHERE user_id = $2 AND NOT read AND serial_number < (SELECT serial_number FROM notifications WHERE id = $1)`;

const LOCK_SIGN_IN_SQL = 'SELECT FROM sign_ins WHERE id = $1 AND revocation_code IS NULL FOR KEY SHARE';

const UPSERT_DEVICE_TOKEN_SQL = `
  INSERT INTO device_tokens (token, platform, sign_in_id, user_id) VALUES ($1, $2, $3, $4)
  ON CONFLICT (token) DO UPDATE
  SET platform = excluded.platform, sign_in_id = excluded.sign_in_id, user_id = excluded.user_id, updated_at = now()`;

export const listNotifications = createPageQuery({
  table: 'notifications',
  ownerColumn: 'user_id',
  sortColumns: ['serial_number'],
  columns: `id, user_id AS "userId", booking_id AS "bookingId", title, body, read, ${buildInstantSql('created_at')} AS at`,
  extraColumns: ['(SELECT count(*) FROM notifications WHERE user_id = $1 AND NOT read) AS "unreadCount"'],
});

export async function setNotificationRead(transaction, userId, notificationId, includesOlder) {
  const row = await transaction.queryRow(MARK_READ_SQL, [notificationId, userId]);
  if (!row) throw createNotFoundError('notification', notificationId);
  if (includesOlder) await transaction.queryRows(MARK_OLDER_READ_SQL, [notificationId, userId]);
}

/** Replaces the sign-in's device token, and takes `token` from any other sign-in that held it. */
export async function saveDeviceToken(transaction, user, { token, platform }) {
  await lockUser(transaction, user.id);
  // The sign-in may have ended since authentication. Sign-out also locks it before its token, so neither deadlocks.
  if (!(await transaction.queryRow(LOCK_SIGN_IN_SQL, [user.signInId]))) return;
  await transaction.queryRows('DELETE FROM device_tokens WHERE sign_in_id = $1', [user.signInId]);
  await transaction.queryRows(UPSERT_DEVICE_TOKEN_SQL, [token, platform, user.signInId, user.id]);
}
