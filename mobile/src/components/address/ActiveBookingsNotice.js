import { useOpenBooking } from '../../hooks/useOpenBooking';
import { useActiveBookings } from '../../services/bookings';
import { CompactButton } from '../base/Button';
import { CallOfficeButton } from '../base/CallOfficeButton';
import { Notice } from '../feedback/Notice';

/** Names the active bookings that hold a copy of the address, which no edit or deletion changes. */
export function ActiveBookingsNotice({ addressId, onNavigate }) {
  const openBooking = useOpenBooking();
  const { data: activeBookings = [] } = useActiveBookings();
  const bookings = activeBookings.filter((booking) => booking.addressSnapshot.id === addressId);
  if (bookings.length === 0) return null;

  const numbers = bookings
    .map((booking) => booking.number)
    .join(', ')
    .replace(/, ([^,]+)$/, ' and $1');
  const canCancel = bookings.some((booking) => booking.allowedTransitions.includes('cancelled'));
  return (
    <Notice
      title={`${numbers} still ${bookings.length === 1 ? 'goes' : 'go'} to the old address`}
      message={
        canCancel
          ? 'To stop that, open the booking and cancel it, or call the office.'
          : 'To stop that, call the office.'
      }
    >
      {bookings.map(({ id, number }) => (
        <CompactButton
          key={id}
          label={number}
          aria-label={`Open ${number}`}
          onPress={() => {
            onNavigate?.();
            openBooking(id);
          }}
        />
      ))}
      <CallOfficeButton />
    </Notice>
  );
}
