import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { formatPin } from '../../utils/mapRegions';
import { SecondaryText } from '../base/AppText';
import { CompactButton } from '../base/Button';
import { Card } from '../base/Card';
import { IconText } from '../base/IconText';
import { LocationFeedback } from './LocationFeedback';
import { PinMap } from './PinMap';

export function PinSection({ pin, locationStatus, startLocating, openPicker, removePin }) {
  return (
    <Card title="Map pin">
      <PinMap pin={pin} />
      {pin ? (
        <IconText icon="location" color={colors.success}>
          Pinned at {formatPin(pin)}
        </IconText>
      ) : (
        <SecondaryText>Optional. A pin takes the driver straight to your door.</SecondaryText>
      )}
      <LocationFeedback status={locationStatus} accuracy={pin?.accuracy} />
      <View style={layout.wrapRow}>
        <CompactButton
          label="Use my location"
          icon="locate"
          isBusy={locationStatus === 'locating'}
          style={layout.grow}
          onPress={startLocating}
        />
        {openPicker && (
          <CompactButton
            label={pin ? 'Move pin' : 'Choose on map'}
            icon="map-outline"
            style={layout.grow}
            onPress={openPicker}
          />
        )}
        {pin && <CompactButton label="Remove pin" style={layout.grow} onPress={removePin} />}
      </View>
    </Card>
  );
}
