import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AddAddressButton } from '../../components/address/AddAddressButton';
import { AddressCard } from '../../components/address/AddressCard';
import { DeleteAddressSheet } from '../../components/address/DeleteAddressSheet';
import { UndoDeleteBar } from '../../components/address/UndoDeleteBar';
import { CompactButton } from '../../components/base/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryList } from '../../components/layout/QueryList';
import { Screen } from '../../components/layout/Screen';
import { Toolbar } from '../../components/layout/Toolbar';
import { useAddressReveal } from '../../hooks/useAddressReveal';
import { useAddressSearch } from '../../hooks/useAddressSearch';
import { useAddressList, useSetDefaultAddress } from '../../services/addresses';
import { getErrorMessage } from '../../utils/errorMessages';
import { showToast } from '../../utils/toast';

/** The parameter `savedAddress` is the address that the form has just saved. */
export function AddressListScreen({ navigation, route }) {
  const addressesQuery = useAddressList();
  const addresses = addressesQuery.data;
  const defaultWrite = useSetDefaultAddress();
  const { matches, searchText, searchField, clearSearch } = useAddressSearch(addresses);
  const { listRef, revealAddress } = useAddressReveal(matches);

  // A toast would cover the card, so the card itself shows the result.
  function showAddress(address, announcement) {
    AccessibilityInfo.announceForAccessibility(announcement);
    clearSearch();
    revealAddress(address);
  }

  const savedAddress = route.params?.savedAddress;
  const showSavedAddress = useEffectEvent(showAddress);
  useEffect(() => {
    if (savedAddress) showSavedAddress(savedAddress, `${savedAddress.label} saved`);
  }, [savedAddress]);

  const [addressIdToDelete, setAddressIdToDelete] = useState(null);
  const [deletedAddress, setDeletedAddress] = useState(null);
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        setDeletedAddress(null);
        navigation.setParams({ savedAddress: undefined });
      }),
    [navigation],
  );
  const addressToDelete = addresses?.find(({ id }) => id === addressIdToDelete);
  // The sheet closes, and Undo appears, when the address leaves the list, even if the reply was lost.
  if (addressIdToDelete && !addressToDelete) setAddressIdToDelete(null);

  function setDefaultAddress(addressId) {
    defaultWrite.submit(addressId, {
      onSuccess: (address) => showAddress(address, `${address.label} is now your default`),
      onError: (error) =>
        showToast({
          tone: 'danger',
          title: 'Couldn’t confirm your new default',
          message: getErrorMessage(error),
        }),
    });
  }

  function finishUndo(address) {
    setDeletedAddress(null);
    showAddress(address, `${address.label} restored`);
  }

  const emptyState = addresses?.length ? (
    <EmptyState icon="search-outline" message="No address matches your search.">
      <CompactButton label="Clear search" onPress={clearSearch} />
    </EmptyState>
  ) : (
    <EmptyState icon="location-outline" message="Add an address to book." />
  );

  return (
    <Screen
      title="Addresses"
      footer={
        addresses && (
          <>
            {deletedAddress && (
              <UndoDeleteBar
                key={`${deletedAddress.id} ${deletedAddress.updatedAt}`}
                address={deletedAddress}
                addresses={addresses}
                onRestored={finishUndo}
              />
            )}
            <AddAddressButton addressCount={addresses.length} />
          </>
        )
      }
    >
      {searchField && <Toolbar>{searchField}</Toolbar>}
      {/* The key returns the list to its top for each search. */}
      <QueryList
        key={searchText}
        ref={listRef}
        query={addressesQuery}
        rows={matches}
        emptyState={emptyState}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: address }) => (
          <AddressCard
            address={address}
            isJustSaved={address.id === savedAddress?.id}
            pendingDefaultId={defaultWrite.isPending ? defaultWrite.variables : null}
            onEdit={() => navigation.navigate('AddressForm', { address })}
            onSetDefault={() => setDefaultAddress(address.id)}
            onDelete={() => setAddressIdToDelete(address.id)}
          />
        )}
      />
      {addressToDelete && (
        <DeleteAddressSheet
          address={addressToDelete}
          addresses={addresses}
          onSubmit={() => setDeletedAddress(addressToDelete)}
          onClose={() => setAddressIdToDelete(null)}
        />
      )}
    </Screen>
  );
}
