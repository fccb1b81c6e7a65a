import AsyncLock from 'async-lock';
import { ApiError } from '../http/ApiError.js';
import { throwTranslatedError } from './errors.js';

const QUEUE_TIMEOUT_MS = 8000;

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
  let rollbackError;
  try {
    await transaction.queryRows('BEGIN ISOLATION LEVEL READ COMMITTED');
    const result = await operation(transaction);
    await transaction.queryRows('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause) => (rollbackError = cause));
    throw error;
  } finally {
    client.release(rollbackError);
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
     */
    async runTransaction(queueKey, operation) {
      let hasStarted = false;
      try {
        return await queue.acquire(queueKey, () => {
          hasStarted = true;
          return runOnConnection(pool, operation);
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
