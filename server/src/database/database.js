import AsyncLock from 'async-lock';
import { ApiError } from '../http/ApiError.js';
import { isConnectionError, throwTranslatedError } from './errors.js';

const QUEUE_TIMEOUT_MS = 8000;
const LOCK_RETRY_TIMEOUT_MS = 2000;
const LOCK_NOT_AVAILABLE = '55P03';
const BEGIN_SQL = "BEGIN ISOLATION LEVEL READ COMMITTED; SET LOCAL lock_timeout = '100ms'";

const statementNames = new Map();

/** Every statement is prepared, so `text` must be a constant and all values must be parameters. */
function getStatementName(text) {
  if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
  return statementNames.get(text);
}

function createExecutor(connection) {
  async function queryRows(text, values) {
    const name = getStatementName(text);
    return (await connection.query({ name, text, values }).catch(throwTranslatedError)).rows;
  }
  return {
    queryRows,
    queryRow: async (text, values) => (await queryRows(text, values))[0],
    /** Returns the first row's `json` column as JSON text, or `undefined` without a row. */
    queryJson: async (text, values) => (await queryRows(text, values))[0]?.json,
  };
}

async function runOnConnection(pool, operation) {
  const client = await pool.connect().catch(throwTranslatedError);
  const transaction = createExecutor(client);
  let connectionError;
  try {
    await client.query(BEGIN_SQL).catch(throwTranslatedError);
    const result = await operation(transaction);
    await transaction.queryRows('COMMIT');
    return result;
  } catch (error) {
    // On a connection that stopped answering, ROLLBACK would wait for a second query timeout.
    if (error.code === 'database_unavailable' && isConnectionError(error.cause)) connectionError = error;
    else await client.query('ROLLBACK').catch((cause) => (connectionError = cause));
    throw error;
  } finally {
    client.release(connectionError);
  }
}

/**
 * Waits for a lock in short attempts, and releases the connection after each. Otherwise an office transaction left
 * open on many bookings would let their owners occupy the whole pool.
 */
async function runWithLockRetries(pool, operation) {
  const deadline = performance.now() + LOCK_RETRY_TIMEOUT_MS;
  while (true) {
    try {
      return await runOnConnection(pool, operation);
    } catch (error) {
      if (error.cause?.code !== LOCK_NOT_AVAILABLE || performance.now() >= deadline) throw error;
    }
  }
}

export function createDatabase(pool) {
  const queue = new AsyncLock({ timeout: QUEUE_TIMEOUT_MS });
  return {
    ...createExecutor(pool),
    /**
     * Runs `operation(transaction)` in a transaction. Transactions with the same `queueKey` run one at a time in
     * this process, so a caller that is blocked on a row lock occupies one connection, however often it retries.
     * Correctness across instances comes from the database's locks, not from this queue.
     * `operation` is run again after a lock timeout, so it must have no effect outside the transaction.
     */
    async runTransaction(queueKey, operation) {
      let hasStarted = false;
      try {
        return await queue.acquire(queueKey, () => {
          hasStarted = true;
          return runWithLockRetries(pool, operation);
        });
      } catch (cause) {
        if (hasStarted) throw cause;
        throw new ApiError('database_unavailable', 'Earlier writes by this caller are still waiting.', {
          cause,
        });
      }
    },
  };
}
