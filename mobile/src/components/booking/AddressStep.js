import { AddAddressButton } from '../address/AddAddressButton';
import { AddressChoices } from '../address/AddressChoices';
import { EmptyState } from '../feedback/EmptyState';

const FORM_PARAMS = { isForNewBooking: true };

export function AddressStep({ addresses, selectedId, onSelect }) {
  const addButton = (
    <AddAddressButton addressCount={addresses.length} formParams={FORM_PARAMS} variant="secondary" />
  );
  if (addresses.length === 0) {
    return (
      <EmptyState icon="location-outline" message="Add an address to book.">
        {addButton}
      </EmptyState>
    );
  }
  return (
    <>
      <AddressChoices
        label="Delivery address"
        addresses={addresses}
        selectedId={selectedId}
        onSelect={onSelect}
      />
      {addButton}
    </>
  );
}
