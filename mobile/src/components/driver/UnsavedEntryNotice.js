import { useNavigation } from '@react-navigation/native';
import { useSupplier } from '../../context/SupplierContext';
import { describeStaleEntry } from '../../utils/entryStatus';
import { CompactButton } from '../base/Button';
import { Notice } from '../feedback/Notice';

const ENTRY_LABELS = { delivered: 'delivery', failed: 'failed delivery' };

export function UnsavedEntryNotice({ entry }) {
  const { booking, latestBooking, outcome, screenName, isStale } = entry;
  const navigation = useNavigation();
  const supplier = useSupplier();
  const message = isStale
    ? describeStaleEntry(entry, latestBooking, supplier)
    : `Your ${ENTRY_LABELS[outcome] ?? 'note'} for ${booking.number} isn’t saved yet.`;
  return (
    <Notice message={message}>
      <CompactButton label="Review entry" onPress={() => navigation.navigate(screenName, { booking })} />
    </Notice>
  );
}
