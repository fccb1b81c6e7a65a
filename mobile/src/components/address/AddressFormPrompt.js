import { SecondaryText } from '../base/AppText';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { Sheet } from '../layout/Sheet';
import { SavedAddressDetails } from './SavedAddressDetails';

function describePinPrompt({ saveAddress, closePrompt }, { openPicker, removePin }) {
  const movePinAction = {
    label: 'Move the pin',
    onPress() {
      closePrompt();
      openPicker();
    },
  };
  const removePinAction = {
    label: 'Remove the pin and save',
    needsConnection: true,
    onPress() {
      removePin();
      saveAddress();
    },
  };
  return {
    title: 'Is the pin still right?',
    message: 'You changed the address but not its pin. The driver will go to the pin.',
    mainAction: { label: 'Yes, keep the pin', onPress: saveAddress },
    otherActions: openPicker ? [movePinAction, removePinAction] : [removePinAction],
  };
}

function describeUncorrectedPrompt({ saveAddress, closePrompt }) {
  return {
    title: 'You haven’t changed the address',
    message: 'The driver couldn’t find it last time. A pin, a landmark or instructions would help.',
    mainAction: { label: 'Correct the address', needsConnection: false, onPress: closePrompt },
    otherActions: [{ label: 'It’s right, book again', needsConnection: true, onPress: saveAddress }],
  };
}

function describeConflictPrompt({ latestAddress, saveOverLatestAddress, loadLatestAddress }, onLeave) {
  if (!latestAddress) {
    return {
      title: 'This address was deleted',
      message: 'It was deleted somewhere else while you were editing. What you typed is still here.',
      mainAction: { label: 'Save as a new address', onPress: saveOverLatestAddress },
      otherActions: [{ label: 'Discard what I typed', onPress: onLeave }],
    };
  }
  return {
    title: 'This address was changed',
    message: 'It was changed somewhere else while you were editing. It now reads:',
    address: latestAddress,
    mainAction: { label: 'Save mine instead', onPress: saveOverLatestAddress },
    otherActions: [{ label: 'Use this version', onPress: loadLatestAddress }],
  };
}

function describeEarlierAttemptPrompt({ baseAddress, saveAddress }, onSaved) {
  return {
    title: 'Your first try was saved',
    message: 'It reached us before your latest changes, and reads:',
    address: baseAddress,
    mainAction: { label: 'Save my latest changes', onPress: saveAddress },
    otherActions: [{ label: 'Keep it as it is', onPress: () => onSaved(baseAddress) }],
  };
}

/** The question that `addressForm.prompt` names. */
export function AddressFormPrompt({ addressForm, formPin, onSaved, onLeave }) {
  const { title, message, address, mainAction, otherActions } = {
    pin: describePinPrompt(addressForm, formPin),
    uncorrected: describeUncorrectedPrompt(addressForm),
    conflict: describeConflictPrompt(addressForm, onLeave),
    earlierAttempt: describeEarlierAttemptPrompt(addressForm, onSaved),
  }[addressForm.prompt];

  return (
    <Sheet
      title={title}
      onClose={addressForm.closePrompt}
      footer={
        <>
          <Button needsConnection {...mainAction} />
          {otherActions.map((action) => (
            <Button key={action.label} variant="secondary" {...action} />
          ))}
        </>
      }
    >
      <SecondaryText variant="input">{message}</SecondaryText>
      {address && (
        <Card>
          <SavedAddressDetails address={address} />
        </Card>
      )}
    </Sheet>
  );
}
