import { useState } from 'react';
import { View } from 'react-native';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { AppText, SecondaryText } from '../base/AppText';
import { CompactButton } from '../base/Button';
import { CallOfficeButton } from '../base/CallOfficeButton';
import { Notice } from '../feedback/Notice';
import { SubmitButton } from '../form/SubmitButton';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';

/** The frame of a `useEntryForm` form. */
export function EntryFormScreen({ title, entryForm, submitLabel, onSubmit, children }) {
  const { booking, write, staleMessage, isUnconfirmed, discardEntry } = entryForm;
  const [isDiscarding, setIsDiscarding] = useState(false);
  const discardButton = <CompactButton label="Discard entry" onPress={() => setIsDiscarding(true)} />;

  const footer = staleMessage ? (
    <>
      <Notice tone="danger" title={ERROR_MESSAGES.booking_changed} message={staleMessage} />
      <CallOfficeButton variant="primary" isCompact={false} />
      {discardButton}
    </>
  ) : (
    <SubmitButton write={write} label={isUnconfirmed ? 'Retry' : submitLabel} onPress={onSubmit} />
  );

  return (
    <Screen title={title} footer={footer}>
      <ScrollBody>
        <View>
          <AppText variant="strong">{booking.customer.name}</AppText>
          <SecondaryText>
            {booking.number} · {booking.addressSnapshot.area}
          </SecondaryText>
        </View>
        {isUnconfirmed && !staleMessage && (
          <Notice message="This entry isn’t saved yet. Check it and tap Retry.">{discardButton}</Notice>
        )}
        {children}
      </ScrollBody>
      {isDiscarding && (
        <ConfirmSheet
          title="Discard this entry?"
          message="It will be erased from this phone."
          confirmLabel="Discard"
          cancelLabel="Keep it"
          onConfirm={discardEntry}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
}
