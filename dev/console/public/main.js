import { registerBookingHandlers, renderBookings } from './bookings.js';
import { renderList, setText, setTexts } from './dom.js';

const POLL_INTERVAL_MS = 1000;

let latestRequestId = 0;

function renderState(state) {
  const { timeZone } = state.supplier;
  const formatTime = (instant) => new Date(instant).toLocaleTimeString('en-GB', { timeZone });

  renderList('logins', state.logins, (item, { name, role, number, description }) => {
    setTexts(item, { name, role, number, description });
    item.querySelector('a').href = state.previewUrl;
  });
  renderList('codes', state.codes, (item, { name, phone, code, receivedAt }) => {
    setTexts(item, { name, code, detail: `${phone} · ${formatTime(receivedAt)}` });
  });
  renderList('pushes', state.pushes, (item, { name, title, body, sentAt }) => {
    setTexts(item, { title, body, detail: `To ${name} · ${formatTime(sentAt)}` });
  });
  renderBookings(state);
}

async function refreshPage() {
  const requestId = ++latestRequestId;
  const connectionStatus = document.getElementById('connection');
  try {
    const response = await fetch('/state');
    const body = await response.json();
    if (!response.ok) throw new Error(body.message);
    // An out-of-order response would render the status from before the latest action.
    if (requestId === latestRequestId) renderState(body);
    setText(connectionStatus, '');
  } catch (error) {
    setText(connectionStatus, `Not updating (${error.message}). Is “npm run dev” still running?`);
  }
}

async function pollState() {
  await refreshPage();
  setTimeout(pollState, POLL_INTERVAL_MS);
}

registerBookingHandlers(refreshPage);
// Browsers throttle the timers of a background tab.
document.addEventListener('visibilitychange', refreshPage);
pollState();
