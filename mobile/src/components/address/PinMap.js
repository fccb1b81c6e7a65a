import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../context/ServicesContext';
import { layout } from '../../styles/layout';
import { colors, radii } from '../../styles/tokens';
import { formatPin, getPinRegion } from '../../utils/mapRegions';
import { CenterPin } from './CenterPin';

/** A read-only map of `pin`. It renders nothing without a pin or in a build without a map. */
export function PinMap({ pin }) {
  const { MapView } = useAdapters();
  if (!pin || !MapView) return null;
  return (
    <View accessible role="img" aria-label={`Map with the pin at ${formatPin(pin)}`} style={styles.frame}>
      <View aria-hidden style={[layout.fill, styles.inert]}>
        {/* `initialRegion` ignores changes, so a moved pin mounts a new map. `liteMode` is Android's static map. */}
        <MapView
          key={formatPin(pin)}
          liteMode
          style={layout.fill}
          initialRegion={getPinRegion(pin)}
          scrollEnabled={false}
          zoomEnabled={false}
        />
      </View>
      <CenterPin />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 140, overflow: 'hidden', borderRadius: radii.tile, backgroundColor: colors.raised },
  inert: { pointerEvents: 'none' },
});
