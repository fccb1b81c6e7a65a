import { hash } from 'node:crypto';
import { z } from 'zod';
import { ApiError } from '../http/ApiError.js';

export const KEYED_METHODS = ['POST', 'PATCH'];

export const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': z
    .string()
    .regex(/^[ -~]{1,255}$/, { error: 'Use 1 to 255 printable ASCII characters.' })
    .optional(),
});

// The insert waits for a concurrent transaction that holds the same key. An expired key is claimed again.
const CLAIM_KEY_SQL = `
  INSERT INTO idempotency_keys (user_id, key, request_hash) VALUES ($1, $2, $3)
  ON CONFLICT (user_id, key) DO UPDATE SET request_hash = $3, expires_at = DEFAULT
  WHERE idempotency_keys.expires_at <= now()
  RETURNING key`;

const SELECT_RESULT_SQL = `
  SELECT request_hash AS "requestHash", status_code AS "statusCode", response_body AS body
  FROM idempotency_keys WHERE user_id = $1 AND key = $2`;

const SAVE_RESULT_SQL = `
  UPDATE idempotency_keys SET status_code = $3, response_body = $4 WHERE user_id = $1 AND key = $2`;

/**
 * Runs `handler`, which returns JSON text or nothing, at most once for the request's Idempotency-Key. The key is
 * stored in the write's own transaction, so a refused or interrupted write does not consume it.
 */
export async function runIdempotently(request, reply, handler) {
  const { transaction, user, method, url, headers } = request;
  const key = headers['idempotency-key'];
  if (!key) return handler(request, reply);

  const requestHash = hash('sha256', JSON.stringify([method, url, request.body ?? {}]));
  if (await transaction.queryRow(CLAIM_KEY_SQL, [user.id, key, requestHash])) {
    const body = await handler(request, reply);
    await transaction.queryRows(SAVE_RESULT_SQL, [user.id, key, reply.statusCode, body]);
    return body;
  }

  const saved = await transaction.queryRow(SELECT_RESULT_SQL, [user.id, key]);
  if (saved.requestHash !== requestHash) {
    throw new ApiError('idempotency_key_reused', 'This Idempotency-Key was used for a different request.', {
      details: { savedResult: JSON.parse(saved.body) },
    });
  }
  reply.code(saved.statusCode);
  return saved.body ?? undefined;
}
