import { consoleMessages } from './consoleMessages';
import { resetNativeModules } from './nativeModules';
import { API_URL, installNetwork, network, resetNetwork } from './network';
import { NOW } from './records';

Object.assign(process.env, {
  EXPO_PUBLIC_API_URL: API_URL,
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
});

installNetwork();

// Node has these and Hermes does not, so a use of one must fail here too.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;

beforeEach(() => {
  // Waits and timeouts count simulated time, so the machine's speed changes no result.
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllMocks();
  resetNativeModules();
  resetNetwork();
});

afterEach(() => {
  jest.clearAllTimers();
  expect([...new Set(consoleMessages.splice(0))]).toEqual([]);
  expect(network.unexpectedRequests).toEqual([]);
});
