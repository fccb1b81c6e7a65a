import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useRestoreAddress } from '../../services/addresses';
import { layout } from '../../styles/layout';
import { CompactButton } from '../base/Button';
import { IconText } from '../base/IconText';
import { WriteErrorNotice } from '../feedback/WriteErrorNotice';

/** Stays until the customer leaves the list: a timed toast would be too brief for some, and a push could replace it. */
export function UndoDeleteBar({ address, onRestored }) {
  const restoration = useRestoreAddress();
  const message = `${address.label} deleted`;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <>
      <WriteErrorNotice error={restoration.error} />
      <View role="status" style={layout.spreadRow}>
        <IconText icon="trash-outline">{message}</IconText>
        <CompactButton
          needsConnection
          label="Undo"
          icon="arrow-undo-outline"
          isBusy={restoration.isPending}
          onPress={() => restoration.submit(address, { onSuccess: onRestored })}
        />
      </View>
    </>
  );
}
