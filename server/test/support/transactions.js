/** Runs `operation(query)` in a transaction on an office connection, then rolls it back. */
export async function runAndRollBack(office, operation) {
  const client = await office.pool.connect();
  try {
    await client.query('BEGIN');
    return await operation(async (text, values) => (await client.query(text, values)).rows);
  } finally {
    await client.query('ROLLBACK');
    client.release();
  }
}

/** Identifies `userId` to the triggers as the API does, for the current transaction. */
export function setActor(query, userId) {
  return query("SELECT set_config('fullflame.actor_id', $1, true)", [userId]);
}
