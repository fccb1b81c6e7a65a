import { useMarkRead } from '../services/notifications';
import { useOpenBooking } from './useOpenBooking';

/** Returns a function that marks a notification as read and opens its booking. */
export function useOpenNotification() {
  const markRead = useMarkRead();
  const openBooking = useOpenBooking();
  return ({ id, bookingId, read }) => {
    if (!read) markRead({ id });
    if (bookingId) openBooking(bookingId);
  };
}
