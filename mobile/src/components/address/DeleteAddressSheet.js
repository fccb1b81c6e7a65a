import { useState } from 'react';
import { useDeleteAddress } from '../../services/addresses';
import { formatAddress } from '../../utils/addresses';
import { SecondaryText } from '../base/AppText';
import { SectionLabel } from '../base/SectionLabel';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { ActiveBookingsNotice } from './ActiveBookingsNotice';
import { AddressChoices } from './AddressChoices';

/** Calls `onSubmit()` when the request is sent: the address may be deleted even if no reply arrives. */
export function DeleteAddressSheet({ address, addresses, onSubmit, onClose }) {
  const deletion = useDeleteAddress();
  const [selectedId, setSelectedId] = useState(null);
  const candidates = address.isDefault ? addresses.filter(({ id }) => id !== address.id) : [];
  const newDefaultId = (candidates.find(({ id }) => id === selectedId) ?? candidates[0])?.id;

  function deleteAddress() {
    onSubmit();
    deletion.submit({ addressId: address.id, newDefaultId });
  }

  return (
    <ConfirmSheet
      title={`Delete ${address.label}?`}
      confirmLabel="Delete address"
      cancelLabel="Keep it"
      write={deletion}
      onConfirm={deleteAddress}
      onClose={onClose}
    >
      <SecondaryText variant="input" numberOfLines={2}>
        {formatAddress(address)}
      </SecondaryText>
      <ActiveBookingsNotice addressId={address.id} onNavigate={onClose} />
      {newDefaultId && (
        <>
          <SectionLabel>Your new default</SectionLabel>
          {/* No search field: the keyboard would cover the sheet. */}
          <AddressChoices
            label="New default address"
            addresses={candidates}
            selectedId={newDefaultId}
            isSearchable={false}
            onSelect={setSelectedId}
          />
        </>
      )}
    </ConfirmSheet>
  );
}
