import { useEffect } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRestoreAddress } from '../../services/addresses';
import { layout } from '../../styles/layout';
import { AppText, SecondaryText } from '../base/AppText';
import { CompactButton } from '../base/Button';
import { WriteErrorNotice } from '../feedback/WriteErrorNotice';

/** Returns what is left to undo. Undoing takes two requests for a default address, and the second can fail alone. */
function describeDeletion({ address, addresses, isUndoStarted }) {
  const defaultAddress = addresses.find(({ isDefault }) => isDefault);
  const hasDefaultMoved = address.isDefault && defaultAddress && defaultAddress.id !== address.id;
  if (!addresses.some(({ id }) => id === address.id)) {
    return {
      title: `${address.label} deleted`,
      detail: hasDefaultMoved ? `${defaultAddress.label} is now your default` : null,
    };
  }
  return isUndoStarted && hasDefaultMoved
    ? { title: `${address.label} is back`, detail: 'It isn’t your default yet' }
    : {};
}

/** Stays until the customer leaves the list: a timed toast would be too brief for some, and a push could replace it. */
export function UndoDeleteBar({ address, addresses, onRestored }) {
  const { submit, isPending, error } = useRestoreAddress();
  const { title, detail } = describeDeletion({ address, addresses, isUndoStarted: isPending || error });
  useAnnouncement(title);
  // After a lost reply, only the refetched list shows that the deletion was undone.
  useEffect(() => {
    if (error && !title) onRestored(address);
  }, [error, title, address, onRestored]);
  if (!title) return null;

  return (
    <>
      <WriteErrorNotice error={error} />
      <View role="status" style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="label">{title}</AppText>
          {detail && <SecondaryText variant="caption">{detail}</SecondaryText>}
        </View>
        <CompactButton
          needsConnection
          label={error?.isRetryable ? 'Retry' : 'Undo'}
          icon="arrow-undo-outline"
          isBusy={isPending}
          onPress={() => submit(address, { onSuccess: onRestored })}
        />
      </View>
    </>
  );
}
