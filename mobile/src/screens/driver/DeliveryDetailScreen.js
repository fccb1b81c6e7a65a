import { AddressSummary } from '../../components/address/AddressSummary';
import { PinMap } from '../../components/address/PinMap';
import { SecondaryText } from '../../components/base/AppText';
import { CompactButton } from '../../components/base/Button';
import { CallOfficeButton } from '../../components/base/CallOfficeButton';
import { Card } from '../../components/base/Card';
import { BookingAmounts } from '../../components/booking/BookingAmounts';
import { BookingStatusRow } from '../../components/booking/BookingStatusRow';
import { NoteList } from '../../components/booking/NoteList';
import { OutcomeNotice } from '../../components/booking/OutcomeNotice';
import { CallRow } from '../../components/driver/CallRow';
import { DeliveryActions } from '../../components/driver/DeliveryActions';
import { UnsavedEntryNotice } from '../../components/driver/UnsavedEntryNotice';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useUnsavedEntries } from '../../hooks/useUnsavedEntries';
import { useBooking } from '../../services/bookings';
import { useDeliveryWrite } from '../../services/deliveries';
import { getPin } from '../../utils/addresses';
import { openInMaps } from '../../utils/links';

function DeliveryDetails({ booking, onAddNote }) {
  const { customer, addressSnapshot: address, note, notes } = booking;
  return (
    <>
      <BookingStatusRow booking={booking} />
      <OutcomeNotice booking={booking} />
      <Card>
        <CallRow label="Customer" name={customer.name} phone={customer.phone} />
        {(address.contactName || address.contactPhone) && (
          <CallRow label="At the door" name={address.contactName} phone={address.contactPhone} />
        )}
        {customer.altPhone && <CallRow label="Alternate phone" phone={customer.altPhone} />}
      </Card>
      {note && <Notice tone="info" title="Customer’s note" message={note} />}
      <Card>
        <AddressSummary address={address} />
        <PinMap pin={getPin(address)} />
        <CompactButton label="Open in maps" icon="map-outline" onPress={() => openInMaps(address)} />
      </Card>
      <BookingAmounts booking={booking} />
      <Card title="Notes">
        {notes.length > 0 ? (
          <NoteList notes={notes} showsVisibility />
        ) : (
          <SecondaryText>No notes yet.</SecondaryText>
        )}
        <CompactButton needsConnection label="Add note" icon="create-outline" onPress={onAddNote} />
      </Card>
    </>
  );
}

export function DeliveryDetailScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const query = useBooking(bookingId);
  const startWrite = useDeliveryWrite(bookingId, 'transition');
  const unsavedEntries = useUnsavedEntries().filter((entry) => entry.booking.id === bookingId);
  const booking = query.data;
  const openForm = (screenName) => navigation.navigate(screenName, { booking });

  return (
    <QueryScreen
      title={booking?.number ?? 'Delivery'}
      query={query}
      footer={
        (booking?.allowedTransitions.length > 0 || startWrite.error) && (
          <DeliveryActions booking={booking} startWrite={startWrite} openForm={openForm} />
        )
      }
    >
      {unsavedEntries.map((entry) => (
        <UnsavedEntryNotice key={entry.name} entry={entry} />
      ))}
      {booking && <DeliveryDetails booking={booking} onAddNote={() => openForm('AddNote')} />}
      {booking === null && (
        <EmptyState icon="swap-horizontal-outline" message="This booking is no longer assigned to you.">
          <CallOfficeButton />
        </EmptyState>
      )}
    </QueryScreen>
  );
}
