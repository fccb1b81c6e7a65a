import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  expectHeading,
  fillField,
  launchApp,
  pressButton,
  relaunchApp,
  requestCode,
  selectTab,
  signIn,
} from './support/app';
import { keychain, secureStoreModule, splashScreenModule } from './support/nativeModules';
import { listOpenSockets, listRequests } from './support/network';
import { customer, TOKEN } from './support/records';

const readStorageText = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function expectSignedOut() {
  expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
  expect(keychain.size).toBe(0);
  expect(await readStorageText()).not.toContain(customer.name);
  expect(listOpenSockets()).toEqual([]);
}

test('signing in writes the token to the secure store and never to AsyncStorage', async () => {
  await signIn(customer);

  expectHeading('Home');
  expect(splashScreenModule.hide).toHaveBeenCalled();
  expect(listRequests('GET /bookings')[0].headers.Authorization).toBe(`Bearer ${TOKEN}`);
  expect(secureStoreModule.setValueWithKeyAsync.mock.calls).toEqual([
    [
      TOKEN,
      expect.any(String),
      { keychainAccessible: secureStoreModule.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    ],
  ]);
  const writtenText = JSON.stringify(AsyncStorage.multiSet.mock.calls);
  expect(writtenText).toContain(customer.name);
  expect(writtenText).not.toContain(TOKEN);
});

test('the sign-in survives a restart, until signing out erases it', async () => {
  await signIn(customer);
  await relaunchApp(customer);
  expectHeading('Home');

  await selectTab('Profile');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await expectSignedOut();
});

test('a token that survived a reinstall is erased', async () => {
  await signIn(customer);
  screen.unmount();
  await AsyncStorage.clear();
  await launchApp(customer);
  await expectSignedOut();
});

test('a secure-store read that throws leads to sign-in', async () => {
  await signIn(customer);
  secureStoreModule.getValueWithKeyAsync.mockRejectedValue(new Error('Could not decrypt the value'));
  await relaunchApp(customer);
  await expectSignedOut();
});

test('a failed read of the stored role leaves no data for the next user', async () => {
  await signIn(customer);
  const readItem = AsyncStorage.getItem.getMockImplementation();
  await AsyncStorage.getItem.withImplementation(
    (key) => (key === 'session-role' ? Promise.reject(new Error('Disk I/O error')) : readItem(key)),
    () => relaunchApp(customer),
  );
  await expectSignedOut();
});

test('the code input offers SMS autofill, and a pasted code replaces typed digits', async () => {
  await requestCode(customer);
  const input = screen.getByLabelText('Sign-in code');
  expect(input).toHaveProp('autoComplete', 'one-time-code');
  // The first disables Android's Paste menu; the second would truncate a pasted SMS.
  expect(input).not.toHaveProp('caretHidden');
  expect(input).not.toHaveProp('maxLength');

  await fillField('Sign-in code', '65');
  await fillField('Sign-in code', '65654321');
  expect(listRequests('POST /auth/verify').map(({ body }) => body.code)).toEqual(['654321']);
});
