import { ActiveBookingsNotice } from '../../components/address/ActiveBookingsNotice';
import { AddressFields, DriverFields } from '../../components/address/AddressFields';
import { AddressFormPrompt } from '../../components/address/AddressFormPrompt';
import { PinSection } from '../../components/address/PinSection';
import { Notice } from '../../components/feedback/Notice';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SwitchField } from '../../components/form/SwitchField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useAddressForm } from '../../hooks/useAddressForm';
import { useFormPin } from '../../hooks/useFormPin';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useAddressList } from '../../services/addresses';
import { showToast } from '../../utils/toast';

function DefaultSwitch({ form, addresses, latestAddress }) {
  const label = 'Make default';
  if (addresses.length === 0)
    return <SwitchRow value disabled label={label} hint="Your first address is your default." />;
  if (latestAddress?.isDefault)
    return <SwitchRow value disabled label={label} hint="This is your default address." />;
  return (
    <SwitchField form={form} name="isDefault" label={label} hint="New bookings start with this address." />
  );
}

function RebookingNotice({ failedAddress, latestAddress }) {
  if (latestAddress?.version > failedAddress.version) {
    return (
      <Notice
        tone="info"
        message="This address has changed since that delivery. Check it, then save to book again."
      />
    );
  }
  return (
    <Notice
      tone="info"
      title={latestAddress ? undefined : 'This address was deleted, so saving adds it again'}
      message="Correct the address, and add a pin or a landmark. Then you can book again."
    />
  );
}

function AddressForm({ navigation, params, title, addresses }) {
  const { address, isForNewBooking, rebookItems } = params;
  const initialAddress = addresses.find(({ id }) => id === address?.id) ?? address;
  const addressForm = useAddressForm({
    initialAddress,
    failedAddress: rebookItems && address,
    addresses,
    onSaved: finishSave,
  });
  const { form, write, baseAddress, latestAddress, hasConflict, prompt, saveAddress } = addressForm;
  const formPin = useFormPin(form);
  const { allowLeave, discardSheet } = useLeaveGuard({ hasUnsavedInput: form.formState.isDirty });

  function leaveForm() {
    allowLeave();
    navigation.goBack();
  }

  function finishSave(savedAddress) {
    const addressId = savedAddress.id;
    allowLeave();
    if (isForNewBooking) return navigation.popTo('NewBooking', { addressId }, { merge: true });
    if (!rebookItems) return navigation.popTo('Tabs', { screen: 'Addresses', params: { savedAddress } });
    showToast({ title: 'Address saved' });
    return navigation.replace('NewBooking', { addressId, items: rebookItems });
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          {hasConflict && (
            <Notice message={`This address was ${latestAddress ? 'changed' : 'deleted'} somewhere else.`} />
          )}
          <SubmitButton
            write={write}
            error={hasConflict ? null : write.error}
            label="Save address"
            onPress={saveAddress}
          />
        </>
      }
    >
      <ScrollBody>
        {rebookItems && <RebookingNotice failedAddress={address} latestAddress={latestAddress} />}
        {baseAddress && <ActiveBookingsNotice addressId={baseAddress.id} />}
        <AddressFields form={form} />
        <PinSection {...formPin} />
        <DriverFields form={form} />
        <DefaultSwitch form={form} addresses={addresses} latestAddress={latestAddress} />
      </ScrollBody>
      {/* iOS presents only one modal at a time. */}
      {prompt && !discardSheet && (
        <AddressFormPrompt
          addressForm={addressForm}
          formPin={formPin}
          onSaved={finishSave}
          onLeave={leaveForm}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

/**
 * Parameters: `address` is the address to edit, or a booking's copy of it; `isForNewBooking` returns to New booking
 * after the save; `rebookItems` starts a new booking with those items after the save.
 */
export function AddressFormScreen({ navigation, route: { params = {} } }) {
  const addressesQuery = useAddressList();
  const title = params.address ? 'Edit address' : 'Add address';
  if (!addressesQuery.data) return <QueryScreen title={title} query={addressesQuery} />;
  return (
    <AddressForm navigation={navigation} params={params} title={title} addresses={addressesQuery.data} />
  );
}
