import { AddressSummary } from '../../components/address/AddressSummary';
import { DoorContactLine } from '../../components/address/DoorContactLine';
import { PinMap } from '../../components/address/PinMap';
import { AppText, SecondaryText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { BookingAmounts } from '../../components/booking/BookingAmounts';
import { BookingProgress } from '../../components/booking/BookingProgress';
import { BookingStatusRow } from '../../components/booking/BookingStatusRow';
import { CustomerBookingActions, hasCustomerActions } from '../../components/booking/CustomerBookingActions';
import { NoteList } from '../../components/booking/NoteList';
import { OutcomeNotice } from '../../components/booking/OutcomeNotice';
import { StatusTimeline } from '../../components/booking/StatusTimeline';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useBooking } from '../../services/bookings';
import { getPin } from '../../utils/addresses';

export function CustomerBookingScreen({ route }) {
  const query = useBooking(route.params.bookingId);
  const booking = query.data;
  if (!booking) {
    return (
      <QueryScreen title="Booking" query={query}>
        {booking === null && (
          <EmptyState icon="receipt-outline" message="This booking isn’t on your account." />
        )}
      </QueryScreen>
    );
  }

  const { addressSnapshot, events, notes = [], note, driverName } = booking;
  return (
    <QueryScreen
      title={booking.number}
      query={query}
      footer={hasCustomerActions(booking) && <CustomerBookingActions booking={booking} />}
    >
      <BookingStatusRow booking={booking} />
      <BookingProgress booking={booking} />
      <OutcomeNotice booking={booking} />
      <Card title="Timeline">
        {events ? (
          <StatusTimeline events={events} />
        ) : (
          <SecondaryText>{query.isFetching ? 'Loading…' : 'Not loaded yet.'}</SecondaryText>
        )}
      </Card>
      {(driverName || notes.length > 0) && (
        <Card title="Driver">
          {driverName && <AppText variant="heading">{driverName}</AppText>}
          <NoteList notes={notes} />
        </Card>
      )}
      <BookingAmounts booking={booking} />
      <Card title="Address">
        <AddressSummary address={addressSnapshot}>
          <DoorContactLine address={addressSnapshot} />
        </AddressSummary>
        <PinMap pin={getPin(addressSnapshot)} />
      </Card>
      {note && (
        <Card title="Your note">
          <AppText variant="input">{note}</AppText>
        </Card>
      )}
    </QueryScreen>
  );
}
