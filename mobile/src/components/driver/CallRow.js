import { formatPhoneNumber } from '@fullflame/domain';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { callPhone } from '../../utils/links';
import { AppText, SecondaryText } from '../base/AppText';
import { CompactButton } from '../base/Button';

/** A person or a number, with a call button if there is a `phone`. */
export function CallRow({ label, name, phone }) {
  return (
    <View style={layout.row}>
      <View accessible style={layout.fill}>
        <SecondaryText variant="caption">{label}</SecondaryText>
        {name && <AppText variant="strong">{name}</AppText>}
        {phone && <AppText>{formatPhoneNumber(phone)}</AppText>}
      </View>
      {phone && (
        <CompactButton
          label="Call"
          aria-label={`Call ${name ?? label.toLowerCase()}`}
          icon="call"
          onPress={() => callPhone(phone)}
        />
      )}
    </View>
  );
}
