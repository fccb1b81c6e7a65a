import { useEffect, useState } from 'react';
import { AddAddressButton } from '../../components/address/AddAddressButton';
import { AddressCard } from '../../components/address/AddressCard';
import { DeleteAddressSheet } from '../../components/address/DeleteAddressSheet';
import { UndoDeleteBar } from '../../components/address/UndoDeleteBar';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryList } from '../../components/layout/QueryList';
import { Screen } from '../../components/layout/Screen';
import { useAddressList, useDeleteAddress, useSetDefaultAddress } from '../../services/addresses';
import { getErrorMessage } from '../../utils/errorMessages';
import { showToast } from '../../utils/toast';

export function AddressListScreen({ navigation }) {
  const addressesQuery = useAddressList();
  const defaultWrite = useSetDefaultAddress();
  const deletion = useDeleteAddress();
  const [addressIdToDelete, setAddressIdToDelete] = useState(null);
  const [lastDeletedAddress, setLastDeletedAddress] = useState(null);
  useEffect(() => navigation.addListener('blur', () => setLastDeletedAddress(null)), [navigation]);

  const findAddress = (addressId) => addressesQuery.data?.find(({ id }) => id === addressId);
  const addressToDelete = findAddress(addressIdToDelete);
  // The sheet closes, and Undo appears, when the address leaves the list, even if the reply was lost.
  if (addressIdToDelete && !addressToDelete) setAddressIdToDelete(null);
  const canUndo = lastDeletedAddress && !findAddress(lastDeletedAddress.id);

  function setDefaultAddress({ id, label }) {
    defaultWrite.submit(id, {
      onSuccess: () => showToast({ title: `${label} is now your default` }),
      onError: (error) =>
        showToast({ tone: 'danger', title: 'Default not changed', message: getErrorMessage(error) }),
    });
  }

  function openDeleteSheet(addressId) {
    deletion.reset();
    setAddressIdToDelete(addressId);
  }

  function deleteAddress(newDefaultId) {
    setLastDeletedAddress(addressToDelete);
    deletion.submit({ addressId: addressToDelete.id, newDefaultId });
  }

  return (
    <Screen
      title="Addresses"
      footer={
        addressesQuery.data && (
          <>
            {canUndo && (
              <UndoDeleteBar address={lastDeletedAddress} onRestored={() => setLastDeletedAddress(null)} />
            )}
            <AddAddressButton addressCount={addressesQuery.data.length} />
          </>
        )
      }
    >
      <QueryList
        query={addressesQuery}
        emptyState={<EmptyState icon="location-outline" message="Add an address to book." />}
        renderItem={({ item: address }) => (
          <AddressCard
            address={address}
            isBecomingDefault={defaultWrite.isPending && defaultWrite.variables === address.id}
            onEdit={() => navigation.navigate('AddressForm', { address })}
            onSetDefault={() => setDefaultAddress(address)}
            onDelete={() => openDeleteSheet(address.id)}
          />
        )}
      />
      {addressToDelete && (
        <DeleteAddressSheet
          address={addressToDelete}
          addresses={addressesQuery.data}
          write={deletion}
          onConfirm={deleteAddress}
          onClose={() => setAddressIdToDelete(null)}
        />
      )}
    </Screen>
  );
}
