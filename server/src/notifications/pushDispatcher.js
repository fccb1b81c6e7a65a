import AsyncLock from 'async-lock';

const BATCH_SIZE = 100;
const SEND_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 15_000;

// The claim commits before the send, so a push goes at most once across instances. The notification stays in
// the user's list whatever happens to the push. A claimed row without a recipient has a NULL token.
const CLAIM_PUSHES_SQL = `
  WITH claimed AS (
    UPDATE notifications SET push_pending = false
    WHERE id = ANY (ARRAY(
      SELECT id FROM notifications WHERE push_pending ORDER BY serial_number LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
    ))
    RETURNING id, serial_number, user_id, booking_id, title, body
  )
  SELECT token, title, body, claimed.id AS "notificationId", booking_id AS "bookingId"
  FROM claimed
  JOIN users ON users.id = claimed.user_id
  LEFT JOIN device_tokens ON device_tokens.user_id = claimed.user_id AND push_enabled
  ORDER BY serial_number`;

/**
 * Calls `pushSender.send(token, title, body, data)` for each new notification and device token: in order for one
 * token, and concurrently for different ones. A send that fails or times out is logged and not repeated.
 */
export function registerPushDispatcher(app, pushSender) {
  const tokenQueue = new AsyncLock({ maxExecutionTime: SEND_TIMEOUT_MS });
  const activeSends = new Set();
  let currentRun = Promise.resolve();
  let isRunQueued = false;
  let isClosing = false;
  let pollTimer;

  async function sendPush({ token, title, body, ...data }) {
    try {
      await tokenQueue.acquire(token, async () => pushSender.send(token, title, body, data));
    } catch (error) {
      app.log.warn({ reason: String(error).replaceAll(token, '[token]'), ...data }, 'Push send failed');
    }
  }

  function startSend(push) {
    const send = sendPush(push).then(() => activeSends.delete(send));
    activeSends.add(send);
  }

  async function dispatchPendingPushes() {
    isRunQueued = false;
    while (!isClosing) {
      const pushes = await app.database.queryRows(CLAIM_PUSHES_SQL);
      for (const push of pushes) if (push.token) startSend(push);
      // A backlog stays in the table, where it survives a restart.
      while (activeSends.size >= BATCH_SIZE) await Promise.race(activeSends);
      if (pushes.length < BATCH_SIZE) return;
    }
  }

  function queueDispatch() {
    if (isRunQueued) return;
    isRunQueued = true;
    currentRun = currentRun
      .then(dispatchPendingPushes)
      .catch((error) => app.log.warn({ err: error.cause ?? error }, 'Push claim failed'));
  }

  app.signals.on('subscribed', queueDispatch);
  app.signals.on('invalidate', ({ resources }) => resources.includes('notifications') && queueDispatch());

  // Polling retries a claim that failed.
  app.addHook('onReady', async () => {
    pollTimer = setInterval(queueDispatch, POLL_INTERVAL_MS);
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    clearInterval(pollTimer);
  });
  app.addHook('onClose', async () => {
    await currentRun;
    await Promise.all(activeSends);
  });
}
