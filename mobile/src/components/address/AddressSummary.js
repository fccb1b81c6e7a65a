import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { formatAddress, getLabelIcon } from '../../utils/addresses';
import { AppText } from '../base/AppText';
import { IconText } from '../base/IconText';
import { Tag } from '../base/Tag';
import { IconTile } from '../base/Tile';

export function DefaultTag() {
  return <Tag label="Default" icon="star" tone="accent" />;
}

/** The label, the whole address, the landmark and the instructions. `children` are further lines. */
export function AddressSummary({ address, tag, children }) {
  return (
    <>
      <View style={layout.row}>
        <IconTile name={getLabelIcon(address.label)} />
        <View style={[layout.fill, layout.spreadRow]}>
          <AppText variant="strong" style={layout.shrink}>
            {address.label}
          </AppText>
          {tag}
        </View>
      </View>
      <View style={layout.tightStack}>
        <AppText variant="input">{formatAddress(address)}</AppText>
        {address.landmark && <IconText icon="flag-outline">{address.landmark}</IconText>}
        {address.instructions && (
          <IconText icon="information-circle-outline">{address.instructions}</IconText>
        )}
        {children}
      </View>
    </>
  );
}
