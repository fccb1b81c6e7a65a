import { LIVE_CLOSE_UNAUTHENTICATED, LIVE_PING_FRAME } from '@fullflame/domain';
import { createStore } from '../utils/createStore';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 15_000;
// A socket that the server dropped while the phone had no signal closes only when the phone writes to it.
const PING_INTERVAL_MS = 25_000;

/** The socket that says what is stale. Besides the server's messages it emits `rejected` for a refused token. */
export function createLiveConnection(apiUrl) {
  const socketUrl = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  const lastMessage = createStore();

  /** Connects and keeps reconnecting until the returned function is called. */
  function connect(token) {
    let socket;
    let reconnectTimer;
    let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

    function openSocket() {
      socket = new WebSocket(socketUrl);
      socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', token }));
      socket.onmessage = ({ data }) => {
        reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
        lastMessage.setState(JSON.parse(data));
      };
      socket.onclose = ({ code }) => {
        // The jitter spreads the reconnections that follow a server restart.
        reconnectTimer = setTimeout(openSocket, reconnectDelayMs * (0.5 + Math.random() / 2));
        reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
        if (code === LIVE_CLOSE_UNAUTHENTICATED) lastMessage.setState({ type: 'rejected' });
      };
    }

    openSocket();
    const pingTimer = setInterval(
      () => socket.readyState === WebSocket.OPEN && socket.send(LIVE_PING_FRAME),
      PING_INTERVAL_MS,
    );
    return () => {
      clearInterval(pingTimer);
      clearTimeout(reconnectTimer);
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    };
  }

  return {
    connect,
    subscribe: (type, callback) =>
      lastMessage.subscribe((message) => message.type === type && callback(message)),
  };
}
