import { formatPhoneNumber } from '@fullflame/domain';
import { Linking } from 'react-native';
import { formatAddress, getPin } from './addresses';
import { showToast } from './toast';

export function callPhone(phone) {
  Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`).catch(() =>
    showToast({
      tone: 'danger',
      title: 'Couldn’t start the call',
      message: `Dial ${formatPhoneNumber(phone)}.`,
    }),
  );
}

export function openInMaps(address) {
  const pin = getPin(address);
  const query = pin ? `${pin.lat},${pin.lng}` : formatAddress(address);
  Linking.openURL(`https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(query)}`).catch(() =>
    showToast({ tone: 'danger', title: 'Couldn’t open maps', message: 'Install a maps app or a browser.' }),
  );
}
