import { MAX_ADDRESS_COUNT } from '@fullflame/domain';
import { useNavigation } from '@react-navigation/native';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { showToast } from '../../utils/toast';
import { Button } from '../base/Button';

/** At the address limit it says so before anything is typed. `formParams` are AddressFormScreen's parameters. */
export function AddAddressButton({ addressCount, formParams, variant }) {
  const navigation = useNavigation();
  function openForm() {
    if (addressCount < MAX_ADDRESS_COUNT) navigation.navigate('AddressForm', formParams);
    else showToast({ tone: 'accent', message: ERROR_MESSAGES.address_limit });
  }
  return <Button needsConnection label="Add address" icon="add" variant={variant} onPress={openForm} />;
}
