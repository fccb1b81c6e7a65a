/** The resources that an `invalidate` message can name. */
export const LIVE_RESOURCES = [
  'config',
  'me',
  'products',
  'addresses',
  'bookings',
  'deliveries',
  'notifications',
];

/** WebSocket close code for a missing, unknown or revoked token. */
export const LIVE_CLOSE_UNAUTHENTICATED = 4401;

/** The only frame that a client may send after `authenticate`. It gets no answer. */
export const LIVE_PING_FRAME = '{"type":"ping"}';
