import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CenterPin } from '../../components/address/CenterPin';
import { LocationFeedback } from '../../components/address/LocationFeedback';
import { Button } from '../../components/base/Button';
import { IconText } from '../../components/base/IconText';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { useAdapters } from '../../context/ServicesContext';
import { useSupplier } from '../../context/SupplierContext';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useAddressList } from '../../services/addresses';
import { layout } from '../../styles/layout';
import { colors, radii, spacing } from '../../styles/tokens';
import {
  convertToPin,
  formatPin,
  getInitialRegion,
  getPinRegion,
  hasSameCenter,
  MAX_PRECISE_SPAN,
} from '../../utils/mapRegions';

/** Only a pan or a location fix sets the pin, so a centre that the customer never chose cannot be confirmed. */
export function PinPickerScreen({ navigation, route }) {
  const { MapView } = useAdapters();
  const { mapCenter } = useSupplier();
  const { data: addresses } = useAddressList();
  const mapRef = useRef(null);
  const [pin, setPin] = useState(route.params.pin);
  const [initialRegion] = useState(() => getInitialRegion({ pin, addresses, mapCenter }));
  const [settledRegion, setSettledRegion] = useState(initialRegion);
  const [isMoving, setIsMoving] = useState(false);
  const canConfirm = Boolean(pin) && !isMoving;

  const { status, startLocating, cancelLocating } = useCurrentLocation((fix) => {
    setPin(fix);
    mapRef.current.animateToRegion(getPinRegion(fix));
  });

  function handleRegionChangeStart(region, { isGesture }) {
    if (!isGesture) return;
    cancelLocating();
    setIsMoving(true);
  }

  function handleRegionChangeComplete(region, { isGesture }) {
    const isZoomOnly = hasSameCenter(region, settledRegion);
    if (isGesture && !isZoomOnly) setPin(convertToPin(region));
    setSettledRegion(region);
    setIsMoving(false);
  }

  return (
    <Screen
      title="Map pin"
      footer={
        <>
          <IconText icon={pin ? 'location' : 'move'}>
            {pin ? `Pin at ${formatPin(pin)}` : 'Move the map to your door.'}
          </IconText>
          <Button
            label="Use my location"
            icon="locate"
            variant="secondary"
            isBusy={status === 'locating'}
            onPress={startLocating}
          />
          <Button
            label="Confirm pin"
            disabled={!canConfirm}
            onPress={() => navigation.popTo('AddressForm', { pickedPin: pin }, { merge: true })}
          />
        </>
      }
    >
      <MapView
        ref={mapRef}
        testID="pin-picker-map"
        style={layout.fill}
        initialRegion={initialRegion}
        scrollDuringRotateOrZoomEnabled={false}
        onRegionChangeStart={handleRegionChangeStart}
        onRegionChangeComplete={handleRegionChangeComplete}
      />
      <CenterPin isSet={canConfirm} />
      {/* Notices overlay the map, so that it never resizes under the pin. */}
      <View style={styles.overlay}>
        {status === 'idle' && pin && !pin.accuracy && settledRegion.latitudeDelta > MAX_PRECISE_SPAN ? (
          <Notice tone="info" message="Zoom in to put the pin on your door." />
        ) : (
          <LocationFeedback status={status} accuracy={pin?.accuracy} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.panel,
  },
});
