import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { formatAddress } from '../../utils/addresses';
import { FieldFrame } from '../form/FieldFrame';
import { RadioOption } from '../form/RadioOption';
import { DefaultTag } from './AddressSummary';

export function AddressChoices({ label, addresses, selectedId, onSelect }) {
  return (
    <View role="radiogroup" aria-label={label} style={layout.stack}>
      {addresses.map((address) => (
        <FieldFrame key={address.id} isRevealed={address.id === selectedId}>
          <RadioOption
            label={address.label}
            description={formatAddress(address)}
            tag={address.isDefault && <DefaultTag />}
            isSelected={address.id === selectedId}
            onPress={() => onSelect(address.id)}
          />
        </FieldFrame>
      ))}
    </View>
  );
}
