import { screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  KeyboardAvoidingView,
  NativeModules,
  Platform,
  RefreshControl,
  ScrollView,
  View,
} from 'react-native';
import { ScrollBody } from '../src/components/layout/ScrollBody';
import {
  advanceTime,
  emitDeviceEvent,
  emitViewEvent,
  expectHeading,
  fillField,
  openAddressForm,
  pressButton,
  relaunchApp,
  runAction,
  selectTab,
  setAppState,
  signIn,
} from './support/app';
import { listOpenSockets, listRequests, network } from './support/network';
import { customer, notification, startedBooking, TOKEN } from './support/records';

const setConnection = (isConnected) => emitDeviceEvent('netInfo.networkStatusDidChange', { isConnected });
const queryOfflineBanner = () => screen.queryByText(/You’re offline/);
const listAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

describe('on Home', () => {
  beforeEach(() => signIn(customer));

  test('the device token is registered for this platform, and is the same after a restart', async () => {
    await relaunchApp(customer);
    const [firstBody, secondBody] = listRequests('PUT /device-token').map(({ body }) => body);
    expect(firstBody).toEqual({ token: expect.stringMatching(/^[\da-f-]{36}$/), platform: Platform.OS });
    expect(secondBody).toEqual(firstBody);
  });

  test('a push is announced and shown as a toast that opens its booking', async () => {
    const { id: notificationId, bookingId, title, body } = notification;
    await runAction(() =>
      listOpenSockets()[0].receiveMessage({ type: 'push', title, body, data: { notificationId, bookingId } }),
    );
    expect(listAnnouncements()).toContain(`${title}. ${body}`);

    await pressButton(new RegExp(title));
    expectHeading(startedBooking.number);
    expect(listRequests('POST /notifications/{id}/read')).toHaveLength(1);
    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('the socket stays open under a system prompt, closes in the background, and refetches on return', async () => {
    await setAppState('inactive');
    expect(listOpenSockets()).toHaveLength(1);
    await setAppState('background');
    await advanceTime(20_000);
    expect(listOpenSockets()).toHaveLength(0);

    network.requests = [];
    await setAppState('active');
    expect(listOpenSockets()).toMatchObject([
      { url: 'wss://api.example.com/live', sentMessages: [{ type: 'authenticate', token: TOKEN }] },
    ]);
    expect(listRequests('GET /bookings')).not.toHaveLength(0);
  });

  test('an idle socket is written to, so that a dead one closes', async () => {
    await advanceTime(25_000);
    expect(listOpenSockets()[0].sentMessages.slice(1)).toEqual([{ type: 'ping' }]);
  });

  test('only a known disconnection is offline, and no host is probed', async () => {
    await setConnection(false);
    expect(queryOfflineBanner()).toBeOnTheScreen();
    expect(listAnnouncements().filter((text) => text.includes('offline'))).toHaveLength(1);
    expect(listOpenSockets()).toHaveLength(0);

    await setConnection(null);
    expect(queryOfflineBanner()).toBeNull();
    expect(listOpenSockets()).toHaveLength(1);
    await setConnection(true);
    expect(network.unexpectedRequests).toEqual([]);
  });

  test('a connection that was lost in the background shows on return', async () => {
    await setAppState('background');
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });
    await setAppState('active');
    expect(queryOfflineBanner()).toBeOnTheScreen();
  });

  test('pulling a scroll view or a list refetches it, and the indicator then stops', async () => {
    const getControlProps = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props;
    for (const [tabLabel, route] of [
      ['Home', 'GET /bookings'],
      ['Addresses', 'GET /addresses'],
    ]) {
      await selectTab(tabLabel);
      network.requests = [];
      await runAction(getControlProps().onRefresh);
      expect(listRequests(route)).not.toHaveLength(0);
      expect(getControlProps().refreshing).toBe(false);
    }
  });
});

describe('on a form', () => {
  beforeEach(() => openAddressForm());

  test('the screen shrinks by the keyboard’s height', async () => {
    const frame = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType('View');
    await emitViewEvent(frame, 'onLayout', { layout: { x: 0, y: 0, width: 390, height: 800 } });
    const eventName = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });
    await emitDeviceEvent(eventName, { endCoordinates: { screenY: 500, height: 300 } });
    expect(frame).toHaveStyle({ paddingBottom: 300 });
  });

  test.each([
    ['fits', 100, 516],
    ['is taller than', 300, 716],
  ])(
    'a focused field that %s the shrunken viewport scrolls to its end',
    async (description, height, expectedOffset) => {
      await emitViewEvent(screen.getByLabelText('Area'), 'onFocus');
      const body = screen.UNSAFE_getAllByType(ScrollBody).at(-1).findByType(ScrollView);
      View.prototype.measureLayout.mockImplementationOnce((ancestor, onSuccess) =>
        onSuccess(16, 600, 358, height),
      );
      await emitViewEvent(body, 'onLayout', { layout: { height: 200 } });
      expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: expectedOffset }]]);
    },
  );

  test('the focused field’s error is announced', async () => {
    await emitViewEvent(screen.getByLabelText('Area'), 'onFocus');
    await pressButton('Save address');
    expect(listAnnouncements()).toEqual(['Enter the area.']);
  });

  if (Platform.OS === 'android') {
    test('the Back button asks before it discards typed text', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      await fillField('Area', 'Salt Lake');
      await emitDeviceEvent('hardwareBackPress');
      await pressButton('Discard');
      expectHeading('Addresses');
      expect(exitApp).not.toHaveBeenCalled();
    });
  }
});
