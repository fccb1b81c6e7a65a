import { useState } from 'react';
import { View } from 'react-native';
import { useAddressSearch } from '../../hooks/useAddressSearch';
import { layout } from '../../styles/layout';
import { formatAddress } from '../../utils/addresses';
import { SecondaryText } from '../base/AppText';
import { CompactButton } from '../base/Button';
import { FieldFrame } from '../form/FieldFrame';
import { RadioOption } from '../form/RadioOption';
import { DefaultTag } from './AddressSummary';

// The rows are in a ScrollView, which does not recycle them.
const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 20;

/** The selected address is always shown, even beyond the row count or outside the search's matches. */
export function AddressChoices({ label, addresses, selectedId, isSearchable = true, onSelect }) {
  const { matches, searchText, searchField } = useAddressSearch(addresses);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const selectedAddress = addresses.find(({ id }) => id === selectedId);
  const rows = matches.slice(0, rowCount);
  if (selectedAddress && !rows.includes(selectedAddress)) rows.push(selectedAddress);
  const revealedAddress = searchText ? null : selectedAddress;

  return (
    <>
      {isSearchable && searchField}
      {matches.length === 0 && <SecondaryText>No address matches your search.</SecondaryText>}
      <View role="radiogroup" aria-label={label} style={layout.stack}>
        {rows.map((address) => (
          <FieldFrame key={address.id} isRevealed={address === revealedAddress} revealedEdge="start">
            <RadioOption
              label={address.label}
              description={formatAddress(address)}
              tag={address.isDefault && <DefaultTag />}
              isSelected={address === selectedAddress}
              onPress={() => onSelect(address.id)}
            />
          </FieldFrame>
        ))}
      </View>
      {matches.some((address) => !rows.includes(address)) && (
        <CompactButton
          label="Show more addresses"
          variant="text"
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </>
  );
}
