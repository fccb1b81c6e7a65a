import { createHmac, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@fullflame/domain';
import { getAccount } from '../account/queries.js';
import { ApiError } from '../http/ApiError.js';
import { createSignIn } from './signIns.js';

const MAX_REQUESTS_PER_HOUR = 5;
const MAX_ATTEMPTS = 5;

const LOCK_USER_SQL = 'SELECT id, carrier FROM users WHERE phone = $1 AND active FOR NO KEY UPDATE';

const COUNT_REQUESTS_SQL = `
  SELECT count(*)::integer AS "requestCount",
    least(3600, ceil(extract(epoch FROM min(created_at) + interval '1 hour' - now())))::integer AS "retryAfterSeconds"
  FROM sign_in_codes WHERE phone = $1 AND created_at > now() - interval '1 hour'`;

const INSERT_CODE_SQL = 'INSERT INTO sign_in_codes (phone, code_hash) VALUES ($1, $2) RETURNING id';

const COUNT_ATTEMPT_SQL = `
  UPDATE sign_in_codes SET attempt_count = attempt_count + 1, is_void = (code_hash = $2)
  WHERE id = (SELECT id FROM sign_in_codes WHERE phone = $1 AND sent_at IS NOT NULL ORDER BY sent_at DESC LIMIT 1)
    AND NOT is_void AND expires_at > now() AND attempt_count < ${MAX_ATTEMPTS}
  RETURNING code_hash = $2 AS "isCorrect", ${MAX_ATTEMPTS} - attempt_count AS "attemptsRemaining"`;

/** Reserves one of the hour's requests. The user's row lock makes the count exact. */
async function reserveCode(transaction, phone, codeHash) {
  const user = await transaction.queryRow(LOCK_USER_SQL, [phone]);
  if (!user) throw new ApiError('not_registered', `No active user has phone ${phone}.`);
  const { requestCount, retryAfterSeconds } = await transaction.queryRow(COUNT_REQUESTS_SQL, [phone]);
  if (requestCount >= MAX_REQUESTS_PER_HOUR) {
    throw new ApiError(
      'rate_limited',
      `The limit is ${MAX_REQUESTS_PER_HOUR} codes an hour for each phone.`,
      {
        headers: { 'retry-after': retryAfterSeconds },
      },
    );
  }
  const { id } = await transaction.queryRow(INSERT_CODE_SQL, [phone, codeHash]);
  return { codeId: id, carrier: user.carrier };
}

/** Returns `{ token, user }`, `{ attemptsRemaining }`, or `{}` for a void code. It must commit in each case. */
async function attemptCode(transaction, phone, codeHash) {
  const user = await transaction.queryRow(LOCK_USER_SQL, [phone]);
  const attempt = user && (await transaction.queryRow(COUNT_ATTEMPT_SQL, [phone, codeHash]));
  if (!attempt?.isCorrect) return { attemptsRemaining: attempt?.attemptsRemaining };
  return {
    token: await createSignIn(transaction, user.id),
    user: JSON.parse(await getAccount(transaction, user.id)),
  };
}

export function createSignInCodeService({ database, smsSender, codeHashSecret }) {
  const hashCode = (phone, code) => createHmac('sha256', codeHashSecret).update(`${phone}:${code}`).digest();

  /** No connection or lock is held during the send. The code replaces the previous one only once it is sent. */
  async function sendCode(phone) {
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    const { codeId, carrier } = await database.runTransaction(phone, (transaction) =>
      reserveCode(transaction, phone, hashCode(phone, code)),
    );
    try {
      await smsSender.sendCode({ phone, carrier, code });
    } catch (cause) {
      await database.queryRows('DELETE FROM sign_in_codes WHERE id = $1', [codeId]);
      throw new ApiError('sms_unavailable', 'The SMS gateway did not accept the message.', { cause });
    }
    await database.queryRows('UPDATE sign_in_codes SET sent_at = now() WHERE id = $1', [codeId]);
  }

  async function verifyCode(phone, code) {
    const { token, user, attemptsRemaining } = await database.runTransaction(phone, (transaction) =>
      attemptCode(transaction, phone, hashCode(phone, code)),
    );
    if (token) return { token, user };
    if (attemptsRemaining === undefined) throw new ApiError('code_void', `Phone ${phone} has no valid code.`);
    throw new ApiError('code_incorrect', 'The code is incorrect.', { details: { attemptsRemaining } });
  }

  return { sendCode, verifyCode };
}
