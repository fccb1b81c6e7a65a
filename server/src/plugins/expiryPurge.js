const PURGE_INTERVAL_MS = 10 * 60 * 1000;

// An expired code is kept until it no longer counts toward the hourly request limit.
const PURGE_SQL = `
  WITH purged_codes AS (DELETE FROM sign_in_codes WHERE created_at <= now() - interval '1 hour')
  DELETE FROM idempotency_keys WHERE expires_at <= now()`;

/** Deletes expired sign-in codes and idempotency keys at start-up and then periodically. */
export function registerExpiryPurge(app) {
  let timer;
  const purgeExpiredRows = () =>
    app.database
      .queryRows(PURGE_SQL)
      .catch((error) => app.log.warn({ err: error.cause ?? error }, 'Purge of expired rows failed'));

  app.addHook('onReady', async () => {
    timer = setInterval(purgeExpiredRows, PURGE_INTERVAL_MS);
    await purgeExpiredRows();
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
