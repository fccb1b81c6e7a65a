import { useReadNotification } from '../services/notifications';
import { useOpenBooking } from './useOpenBooking';

/** Returns a function that marks a notification as read and opens its booking. */
export function useOpenNotification() {
  const readWrite = useReadNotification();
  const openBooking = useOpenBooking();
  return ({ id, bookingId, read }) => {
    if (!read) readWrite.submit(id);
    if (bookingId) openBooking(bookingId);
  };
}
