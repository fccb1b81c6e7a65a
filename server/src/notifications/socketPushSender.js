import { createDatabase } from '../database/database.js';

// The token can pass to another user between the dispatcher's claim and this send.
const PUBLISH_PUSH_SQL = `
  SELECT publish_signal(jsonb_build_object('type', 'push', 'userId', user_id, 'signInId', sign_in_id, 'push', $2::jsonb))
  FROM device_tokens WHERE token = $1 AND user_id = (SELECT user_id FROM notifications WHERE id = $3)`;

/**
 * The PushSender that needs no vendor. It signals every API instance, and the one that holds the socket of the
 * token's sign-in delivers the push.
 */
export function createSocketPushSender(pool) {
  const database = createDatabase(pool);
  return {
    async send(token, title, body, data) {
      await database.queryRows(PUBLISH_PUSH_SQL, [token, { title, body, data }, data.notificationId]);
    },
  };
}
