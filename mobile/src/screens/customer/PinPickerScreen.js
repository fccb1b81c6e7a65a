import { useRef, useState } from 'react';
import { CenterPin } from '../../components/address/CenterPin';
import { LocationFeedback } from '../../components/address/LocationFeedback';
import { Button } from '../../components/base/Button';
import { IconText } from '../../components/base/IconText';
import { Screen } from '../../components/layout/Screen';
import { useAdapters } from '../../context/ServicesContext';
import { useSupplier } from '../../context/SupplierContext';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useAddressList } from '../../services/addresses';
import { layout } from '../../styles/layout';
import { convertToPin, formatPin, getInitialRegion, getPinRegion } from '../../utils/mapRegions';

/** Only a gesture or a location fix sets the pin, so a centre that the customer never chose cannot be confirmed. */
export function PinPickerScreen({ navigation, route }) {
  const { MapView } = useAdapters();
  const { mapCenter } = useSupplier();
  const { data: addresses } = useAddressList();
  const map = useRef(null);
  const [pin, setPin] = useState(route.params.pin);
  const [initialRegion] = useState(() => getInitialRegion({ pin, addresses, mapCenter }));

  const { status, startLocating, cancelLocating } = useCurrentLocation((fix) => {
    setPin(fix);
    map.current.animateToRegion(getPinRegion(fix));
  });

  function handleRegionChangeStart(region, { isGesture }) {
    if (!isGesture) return;
    cancelLocating();
    // Confirm waits until the map has settled under the pin.
    setPin(null);
  }

  function handleRegionChangeComplete(region, { isGesture }) {
    if (isGesture) setPin(convertToPin(region));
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
            disabled={!pin}
            onPress={() => navigation.popTo('AddressForm', { pickedPin: pin }, { merge: true })}
          />
        </>
      }
    >
      <MapView
        ref={map}
        testID="pin-picker-map"
        style={layout.fill}
        initialRegion={initialRegion}
        scrollDuringRotateOrZoomEnabled={false}
        onRegionChangeStart={handleRegionChangeStart}
        onRegionChangeComplete={handleRegionChangeComplete}
      />
      <CenterPin isSet={Boolean(pin)} />
      <LocationFeedback isOverMap status={status} accuracy={pin?.accuracy} />
    </Screen>
  );
}
