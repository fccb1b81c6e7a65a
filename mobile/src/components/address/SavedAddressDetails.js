import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { getPin } from '../../utils/addresses';
import { IconText } from '../base/IconText';
import { AddressSummary, DefaultTag } from './AddressSummary';
import { DoorContactLine } from './DoorContactLine';

/** Everything that is saved for one of the customer's addresses. */
export function SavedAddressDetails({ address, extraTag }) {
  const tags = (
    <View style={[layout.wrapRow, layout.shrink]}>
      {extraTag}
      {address.isDefault && <DefaultTag />}
    </View>
  );
  return (
    <AddressSummary address={address} tag={tags}>
      <DoorContactLine address={address} />
      {getPin(address) ? (
        <IconText icon="location" color={colors.success}>
          Pinned on the map
        </IconText>
      ) : (
        <IconText icon="location-outline">No map pin</IconText>
      )}
    </AddressSummary>
  );
}
