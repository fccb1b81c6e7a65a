import { hash, randomBytes } from 'node:crypto';
import { createBatchLoader } from '../database/batching.js';
import { ApiError } from '../http/ApiError.js';

const REJECTION_MESSAGES = {
  unauthenticated: 'The token is unknown or revoked.',
  account_deactivated: 'The account was deactivated.',
  role_changed: 'The role of the account changed.',
};

const SELECT_SIGN_INS_SQL = `
  SELECT token_hash AS "tokenHash", sign_ins.id AS "signInId", users.id, role,
    CASE WHEN active THEN revocation_code ELSE 'account_deactivated' END AS "rejectionCode"
  FROM sign_ins JOIN users ON users.id = user_id
  WHERE token_hash = ANY ($1)`;

function hashToken(token) {
  return hash('sha256', token, 'base64url');
}

/** Returns the new sign-in's token. Only its hash is stored. */
export async function createSignIn(transaction, userId) {
  const token = randomBytes(32).toString('base64url');
  await transaction.queryRows('INSERT INTO sign_ins (user_id, token_hash) VALUES ($1, $2)', [
    userId,
    hashToken(token),
  ]);
  return token;
}

export async function deleteSignIn(transaction, signInId) {
  await transaction.queryRows('DELETE FROM sign_ins WHERE id = $1', [signInId]);
}

/** Returns those of `signInIds` that have been revoked or deleted. */
export async function listEndedSignInIds(database, signInIds) {
  const rows = await database.queryRows(
    `SELECT unnest($1::uuid[]) AS id EXCEPT SELECT id FROM sign_ins WHERE id = ANY ($1) AND revocation_code IS NULL`,
    [signInIds],
  );
  return rows.map((row) => row.id);
}

/** Returns `authenticateToken(token)`, which resolves to `{ id, role, signInId }` or throws a 401 ApiError. */
export function createAuthenticator(database) {
  const loadSignIn = createBatchLoader(async (tokenHashes) => {
    const rows = await database.queryRows(SELECT_SIGN_INS_SQL, [tokenHashes]);
    const rowsByTokenHash = new Map(rows.map((row) => [row.tokenHash, row]));
    return tokenHashes.map((tokenHash) => rowsByTokenHash.get(tokenHash));
  });

  return async function authenticateToken(token) {
    const signIn = await loadSignIn(hashToken(token));
    const rejectionCode = signIn ? signIn.rejectionCode : 'unauthenticated';
    if (rejectionCode) throw new ApiError(rejectionCode, REJECTION_MESSAGES[rejectionCode]);
    return { id: signIn.id, role: signIn.role, signInId: signIn.signInId };
  };
}
