import { MAX_ACTIVE_BOOKING_COUNT, MAX_ADDRESS_COUNT } from '@fullflame/domain';
import { formatCount } from './text';

export const ERROR_MESSAGES = {
  server_unreachable: 'We couldn’t reach the supplier. Check your connection and try again.',
  database_unavailable: 'The supplier’s system is busy. Try again in a moment.',
  sms_unavailable: 'We couldn’t send the code. Try again in a moment.',
  not_registered: "This number isn't registered. Contact the supplier's office.",
  code_void: 'This code can’t be used any more. Request a new one.',
  unauthenticated: 'Your sign-in has ended. Sign in again.',
  account_deactivated: 'The office deactivated your account, so you were signed out.',
  role_changed: 'The office changed your account’s role, so you were signed out. Sign in again.',
  validation_failed: 'Some of these details weren’t accepted. Check them and try again.',
  not_found: 'This is no longer available.',
  booking_limit: `You already have ${MAX_ACTIVE_BOOKING_COUNT} active bookings. You can book again once one is delivered or cancelled.`,
  booking_changed: 'This booking changed',
  price_changed: 'The price has changed. Nothing is booked yet.',
  product_unavailable: 'One of these cylinders is no longer available. Nothing is booked yet.',
  address_changed: 'This address was changed somewhere else.',
  address_unavailable: 'The address you chose was deleted. Choose another.',
  address_limit: `You can save up to ${MAX_ADDRESS_COUNT} addresses. Delete one to add another.`,
  default_address_required: 'Choose another address as your default first.',
};

/** The user's wording for a RequestError. */
export function getErrorMessage({ code, attemptsRemaining, retryAfterSeconds }) {
  if (code === 'rate_limited') {
    return `Too many tries. Try again in ${formatCount(Math.ceil(retryAfterSeconds / 60) || 1, 'minute')}.`;
  }
  if (code === 'code_incorrect') {
    return attemptsRemaining > 0
      ? `That code isn’t right. ${formatCount(attemptsRemaining, 'try', 'tries')} left.`
      : 'Too many wrong tries. Request a new code.';
  }
  return ERROR_MESSAGES[code] ?? 'Something went wrong. Try again.';
}
