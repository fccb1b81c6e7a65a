import { useQueryClient } from '@tanstack/react-query';
import { useListQuery } from './listQueries';
import { queryKeys } from './queryKeys';
import { useKeyedWrite, useWrite } from './useWrite';

const resources = ['addresses'];

function moveDefault(addresses, defaultId) {
  const updated = addresses.map((address) => ({ ...address, isDefault: address.id === defaultId }));
  return [...updated.filter(({ isDefault }) => isDefault), ...updated.filter(({ isDefault }) => !isDefault)];
}

function upsertAddress(addresses, saved) {
  const updated = addresses.some(({ id }) => id === saved.id)
    ? addresses.map((address) => (address.id === saved.id ? saved : address))
    : [...addresses, saved];
  return saved.isDefault ? moveDefault(updated, saved.id) : updated;
}

function removeAddress(addresses, { addressId, newDefaultId }) {
  const remaining = addresses.filter(({ id }) => id !== addressId);
  return newDefaultId ? moveDefault(remaining, newDefaultId) : remaining;
}

/** Returns a function that applies a confirmed write to the cached list, ahead of the refetch. */
function useListUpdate(applyChange) {
  const queryClient = useQueryClient();
  return (change) =>
    queryClient.setQueryData(queryKeys.addresses, (addresses) => applyChange(addresses, change));
}

function setDefaultAddress(apiClient, addressId) {
  return apiClient.patch(`/addresses/${addressId}`, { isDefault: true });
}

export function useAddressList() {
  return useListQuery(queryKeys.addresses, '/addresses');
}

/** Updates `baseAddress`, at the version that the form started from, or creates an address without one. */
export function useSaveAddress() {
  const upsertCachedAddress = useListUpdate(upsertAddress);
  return useKeyedWrite({
    buildRequest: ({ baseAddress, fields }) =>
      baseAddress
        ? {
            method: 'patch',
            url: `/addresses/${baseAddress.id}`,
            data: { ...fields, expectedVersion: baseAddress.version },
          }
        : { url: '/addresses', data: fields },
    resources,
    onSuccess: ({ saved }) => upsertCachedAddress(saved),
  });
}

export function useSetDefaultAddress() {
  return useWrite({ send: setDefaultAddress, resources, onSuccess: useListUpdate(upsertAddress) });
}

export function useDeleteAddress() {
  const removeCachedAddress = useListUpdate(removeAddress);
  return useWrite({
    send: (apiClient, { addressId, newDefaultId }) =>
      apiClient.delete(`/addresses/${addressId}`, { params: { newDefaultId } }),
    resources,
    onSuccess: (reply, deletion) => removeCachedAddress(deletion),
  });
}

/** Undoes a deletion: an address that was the default becomes the default again. */
export function useRestoreAddress() {
  return useWrite({
    async send(apiClient, { id, isDefault }) {
      const restored = await apiClient.post(`/addresses/${id}/restore`, {});
      return isDefault && !restored.isDefault ? setDefaultAddress(apiClient, id) : restored;
    },
    resources,
    onSuccess: useListUpdate(upsertAddress),
  });
}
