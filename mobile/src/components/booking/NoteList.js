import { View } from 'react-native';
import { useSupplier } from '../../context/SupplierContext';
import { AppText, SecondaryText } from '../base/AppText';

export function NoteList({ notes, showsVisibility = false }) {
  const { formatInstant } = useSupplier();
  return notes.map(({ id, text, at, customerVisible }) => (
    <View key={id} accessible>
      <AppText variant="input">{text}</AppText>
      <SecondaryText variant="caption">
        {formatInstant(at)}
        {showsVisibility && ` · ${customerVisible ? 'Customer can see this' : 'Hidden from the customer'}`}
      </SecondaryText>
    </View>
  ));
}
