import { EventEmitter } from 'node:events';
import pg from 'pg';

const LISTEN_SQL = 'LISTEN fullflame_signals';
const RECONNECT_DELAY_MS = 500;
const HEALTH_CHECK_INTERVAL_MS = 10_000;

/**
 * Decorates `app.signals`, which emits each publish_signal() payload under its `type` (`invalidate`, `revoke` or
 * `push`), and `subscribed` whenever the subscription starts. Signals sent before `subscribed` are lost.
 */
export function registerSignalListener(app, connectionOptions) {
  const signals = new EventEmitter();
  let activeClient = null;
  let isInterrupted = false;
  let timer;

  function emitSignal({ payload }) {
    try {
      const signal = JSON.parse(payload);
      signals.emit(signal.type, signal);
    } catch (error) {
      // Any database role can NOTIFY on the channel.
      app.log.warn({ err: error }, 'Ignored a malformed signal');
    }
  }

  async function subscribe() {
    const client = new pg.Client(connectionOptions);
    activeClient = client;

    function scheduleReconnect(error) {
      if (activeClient !== client) return;
      if (!isInterrupted) app.log.warn({ reason: error.message || error.code }, 'Signal subscription lost');
      isInterrupted = true;
      unsubscribe();
      timer = setTimeout(subscribe, RECONNECT_DELAY_MS);
    }

    // A connection that the network dropped reports nothing until it is used.
    function scheduleHealthCheck() {
      if (activeClient !== client) return;
      const checkHealth = () => client.query(LISTEN_SQL).then(scheduleHealthCheck, scheduleReconnect);
      timer = setTimeout(checkHealth, HEALTH_CHECK_INTERVAL_MS);
    }

    client.on('error', scheduleReconnect).on('notification', emitSignal);
    try {
      await client.connect();
      await client.query(LISTEN_SQL);
    } catch (error) {
      scheduleReconnect(error);
    }
    if (activeClient !== client) return;
    scheduleHealthCheck();
    if (isInterrupted) app.log.info('Signal subscription restored');
    isInterrupted = false;
    signals.emit('subscribed');
  }

  async function unsubscribe() {
    const client = activeClient;
    activeClient = null;
    clearTimeout(timer);
    await client?.end();
  }

  app.decorate('signals', signals);
  app.addHook('onReady', subscribe);
  app.addHook('onClose', unsubscribe);
}
