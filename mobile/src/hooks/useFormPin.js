import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useAdapters } from '../context/ServicesContext';
import { useCurrentLocation } from './useCurrentLocation';

/** The pin of the address form. `openPicker` is `undefined` in a build without a map. */
export function useFormPin(form) {
  const navigation = useNavigation();
  const pickedPin = useRoute().params?.pickedPin;
  const { MapView } = useAdapters();
  const [lat, lng, accuracy] = useWatch({ control: form.control, name: ['lat', 'lng', 'pinAccuracy'] });
  const pin = lat === null ? null : { lat, lng, accuracy };

  function setPin(nextPin) {
    form.setValue('lat', nextPin?.lat ?? null, { shouldDirty: true });
    form.setValue('lng', nextPin?.lng ?? null, { shouldDirty: true });
    form.setValue('pinAccuracy', nextPin?.accuracy ?? null, { shouldDirty: true });
  }

  const { status, startLocating, cancelLocating } = useCurrentLocation(setPin);

  const applyPickedPin = useEffectEvent(setPin);
  useEffect(() => {
    if (pickedPin) applyPickedPin(pickedPin);
  }, [pickedPin]);

  function openPicker() {
    cancelLocating();
    navigation.navigate('PinPicker', { pin });
  }

  function removePin() {
    cancelLocating();
    setPin(null);
  }

  return {
    pin,
    locationStatus: status,
    startLocating,
    removePin,
    openPicker: MapView ? openPicker : undefined,
  };
}
