import { useState } from 'react';
import { formatAddress } from '../../utils/addresses';
import { SectionLabel } from '../base/SectionLabel';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { ActiveBookingsNotice } from './ActiveBookingsNotice';
import { AddressChoices } from './AddressChoices';

/** `onConfirm(newDefaultId)` gets an id only when `address` is the default and others exist. */
export function DeleteAddressSheet({ address, addresses, write, onConfirm, onClose }) {
  const [selectedId, setSelectedId] = useState(null);
  const candidates = address.isDefault ? addresses.filter(({ id }) => id !== address.id) : [];
  const newDefaultId = (candidates.find(({ id }) => id === selectedId) ?? candidates[0])?.id;
  return (
    <ConfirmSheet
      title={`Delete ${address.label}?`}
      message={formatAddress(address)}
      confirmLabel="Delete address"
      cancelLabel="Keep it"
      write={write}
      onConfirm={() => onConfirm(newDefaultId)}
      onClose={onClose}
    >
      <ActiveBookingsNotice addressId={address.id} onNavigate={onClose} />
      {newDefaultId && (
        <>
          <SectionLabel>Your new default</SectionLabel>
          <AddressChoices
            label="New default address"
            addresses={candidates}
            selectedId={newDefaultId}
            onSelect={setSelectedId}
          />
        </>
      )}
    </ConfirmSheet>
  );
}
