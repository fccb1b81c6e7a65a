import pg from 'pg';
import { ApiError } from '../http/ApiError.js';

const API_CODES_BY_SQLSTATE = {
  FF002: 'booking_changed',
  FF004: 'booking_limit',
  FF005: 'address_limit',
  FF006: 'default_address_required',
};

// Connection, transaction state (a read-only standby), authorization, missing database, deadlock, resources,
// lock timeout, and shutdown or statement timeout.
const UNAVAILABLE_SQLSTATE = /^(08|25|28|3D|40|53|55|57)/;

/** Whether an error from pg reports a lost or unresponsive connection, as opposed to a reply from PostgreSQL. */
export function isConnectionError(error) {
  return !(error instanceof pg.DatabaseError);
}

/** Rethrows an error from pg, as an ApiError unless it indicates a defect in the server. */
export function throwTranslatedError(error) {
  if (isConnectionError(error) || UNAVAILABLE_SQLSTATE.test(error.code)) {
    throw new ApiError('database_unavailable', 'The database is unavailable or busy.', { cause: error });
  }
  const code = API_CODES_BY_SQLSTATE[error.code];
  throw code ? new ApiError(code, error.message) : error;
}
