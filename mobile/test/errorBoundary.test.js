import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { advanceTime, expectHeading, fillField, launchApp, pressButton, signIn } from './support/app';
import { consoleMessages } from './support/consoleMessages';
import { driver, startedBooking } from './support/records';

async function openNoteForm() {
  await pressButton(new RegExp(startedBooking.number));
  await pressButton('Add note');
}

test('after a cached reply throws while rendering, Retry restores the app with its sign-in and drafts', async () => {
  await signIn(driver);
  await openNoteForm();
  await fillField('Note', 'Gate locked');
  screen.unmount();
  await advanceTime();
  const cacheText = await AsyncStorage.getItem('query-cache');
  await AsyncStorage.setItem('query-cache', cacheText.replaceAll('"addressSnapshot"', '"address"'));

  await launchApp(driver);
  expect(screen.getByText('Something went wrong.')).toBeOnTheScreen();
  expect(consoleMessages.splice(0).join()).toContain('TypeError');

  await pressButton('Retry');
  expectHeading('Deliveries');
  await openNoteForm();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gate locked');
});
