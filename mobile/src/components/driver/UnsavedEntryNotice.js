import { useNavigation } from '@react-navigation/native';
import { CompactButton } from '../base/Button';
import { Notice } from '../feedback/Notice';

const ENTRY_LABELS = { delivered: 'delivery', failed: 'failed delivery' };

export function UnsavedEntryNotice({ entry: { booking, outcome, screenName } }) {
  const navigation = useNavigation();
  return (
    <Notice message={`Your ${ENTRY_LABELS[outcome] ?? 'note'} for ${booking.number} isn’t saved yet.`}>
      <CompactButton label="Review entry" onPress={() => navigation.navigate(screenName, { booking })} />
    </Notice>
  );
}
