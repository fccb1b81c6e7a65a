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
