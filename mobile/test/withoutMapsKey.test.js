import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { listHostElements, openAddressForm, pressButton } from './support/app';

test('a build without this platform’s Maps key mounts no map, and still pins a location', async () => {
  delete process.env[`GOOGLE_MAPS_${Platform.OS.toUpperCase()}_KEY`];

  await openAddressForm('Edit Home');
  await pressButton('Use my location');

  expect(screen.getByText('Pinned at 22.51000, 88.35000')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Move pin' })).toBeNull();
  expect(listHostElements(/^RNMaps/)).toHaveLength(0);
});
