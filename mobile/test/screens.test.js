// Each step also fails on a console warning or on a violation in support/hostTree.js.
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  emitViewEvent,
  expectHeading,
  listHostElements,
  pressButton,
  pressControl,
  selectTab,
  signIn,
} from './support/app';
import { datePickerModule, hapticsModule } from './support/nativeModules';
import { CONNECTION_ERROR, listRequests, network } from './support/network';
import * as records from './support/records';

const { customer, driver, requestedBooking, startedBooking, deliveredBooking, failedBooking } = records;

async function visitScreen(buttonName, heading) {
  await pressButton(buttonName);
  expectHeading(heading);
  await pressButton('Back');
}

const visitBooking = ({ number }) => visitScreen(new RegExp(number), number);

async function openReview() {
  await pressButton('Book gas');
  await pressButton(/^Increase Refill/);
  await pressButton('Continue');
  await pressButton('Continue');
  expectHeading('Review');
}

test('every customer screen mounts', async () => {
  await signIn(customer);
  await visitBooking(requestedBooking);
  await visitBooking(startedBooking);
  await visitScreen('Notifications, 1 unread', 'Notifications');

  await selectTab('Bookings');
  await selectTab('History');
  await visitBooking(deliveredBooking);
  await visitBooking(failedBooking);

  await selectTab('Profile');
  await visitScreen(/^Name/, 'Your details');

  await selectTab('Addresses');
  await visitScreen('Edit Home', 'Edit address');
  await pressButton('Delete Home');
  expectHeading('Delete Home?');
  await pressButton('Close');
  await pressButton('Add address');
  await pressButton('Save address');
  expect(screen.getByText('Enter the area.')).toBeOnTheScreen();
  await visitScreen('Choose on map', 'Map pin');
  await pressButton('Back');

  await selectTab('Home');
  await openReview();
});

test('every driver screen mounts', async () => {
  await signIn(driver);
  await visitScreen('Notifications, 1 unread', 'Notifications');
  await visitBooking(deliveredBooking);
  await visitBooking(failedBooking);

  await pressButton(new RegExp(startedBooking.number));
  await visitScreen('Add note', 'Add note');
  await visitScreen('Could not deliver', 'Failed delivery');
  await visitScreen('Mark delivered', 'Complete delivery');
  await pressButton('Back');

  await selectTab('Profile');
  await visitScreen(/To hand in/, 'To hand in');
});

test('a failed and a saved delivery play different haptics, and a phone without a vibrator still saves', async () => {
  await signIn(driver);
  await pressButton(new RegExp(startedBooking.number));
  await pressButton('Mark delivered');
  await pressControl('radio', 'Cash');
  network.routes['POST /bookings/{id}/transition'] = () => CONNECTION_ERROR;
  await pressButton('Submit');

  network.routes['POST /bookings/{id}/transition'] = () =>
    records.createStop({ ...deliveredBooking, id: startedBooking.id });
  hapticsModule.notificationAsync.mockRejectedValueOnce(new Error('No vibrator'));
  await pressButton('Retry');

  expect(hapticsModule.notificationAsync.mock.calls).toEqual([['error'], ['success']]);
  expect(screen.getByTestId('toast')).toHaveTextContent(/delivered/);
});

describe('the date picker', () => {
  const getJanuaryTime = (day, hour = 0) => new Date(2027, 0, day, hour).getTime();

  /** Opens the picker, chooses `timestamp` or else dismisses it, and returns what the native picker was given. */
  const answerPicker = Platform.select({
    async android(buttonName, timestamp) {
      datePickerModule.open.mockResolvedValueOnce({
        action: timestamp ? 'dateSetAction' : 'dismissedAction',
        timestamp,
      });
      await pressButton(buttonName);
      return datePickerModule.open.mock.lastCall[0];
    },
    async ios(buttonName, timestamp) {
      await pressButton(buttonName);
      const [picker] = listHostElements(/DateTimePicker/);
      const { props } = picker;
      if (timestamp) await emitViewEvent(picker, 'onChange', { timestamp });
      await pressButton(timestamp ? 'Done' : 'Close');
      return props;
    },
  });

  test('offers a customer today to seven days ahead, and keeps the date when dismissed', async () => {
    await signIn(customer);
    await openReview();

    const options = await answerPicker(/^Preferred date: Today/);
    expect(options).toMatchObject({ minimumDate: getJanuaryTime(7), maximumDate: getJanuaryTime(14) });
    await answerPicker(/^Preferred date: Today/, getJanuaryTime(14));
    expect(screen.getByLabelText('Preferred date: Thu, 14 Jan')).toBeOnTheScreen();
  });

  test('loads the local calendar day that a driver chose, whatever its time', async () => {
    await signIn(driver);
    for (const [day, hour] of [
      [20, 0],
      [21, 23],
    ]) {
      await answerPicker(/choose a date/, getJanuaryTime(day, hour));
      expect(listRequests('GET /driver/deliveries').at(-1).query.date).toBe(`2027-01-${day}`);
    }
  });
});
