import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState, DeviceEventEmitter } from 'react-native';
import { listTreeViolations } from './hostTree';
import { network } from './network';
import { customer } from './records';
import { createRoutes } from './routes';

const TIMER_STEP_MS = 250;
const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

let RootComponent;
jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((name, getComponent) => {
  RootComponent = getComponent();
});

/** Runs the timers, replies and renders of `durationMs` of simulated time, then checks the host tree. */
export async function advanceTime(durationMs = 1000) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS));
  }
  for (const violation of listTreeViolations(screen.toJSON())) console.error(violation);
}

export async function runAction(action) {
  await act(async () => {
    action();
  });
  await advanceTime();
}

/** Starts the production entry point, with an API that knows `user`. */
export async function launchApp(user) {
  network.routes = createRoutes(user);
  require('../../index');
  render(<RootComponent />);
  await advanceTime();
}

export async function relaunchApp(user) {
  screen.unmount();
  await launchApp(user);
}

export function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  return runAction(() => fireEvent.press(control));
}

export const pressButton = (name) => pressControl('button', name);

/** A tab's role differs between the platforms, and its label is the last text of that name. */
export function selectTab(label) {
  const tab = screen.getAllByText(label).at(-1);
  return runAction(() => fireEvent.press(tab));
}

export function fillField(label, text) {
  return runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Calls a host component's handler as its native view does. */
export function emitViewEvent(element, handlerName, nativeEvent) {
  return runAction(() => element.props[handlerName]({ nativeEvent, persist() {} }));
}

export function emitDeviceEvent(name, payload) {
  return runAction(() => DeviceEventEmitter.emit(name, payload));
}

export function setAppState(appState) {
  return runAction(() => appStateListeners.forEach((listener) => listener(appState)));
}

export function listHostElements(typePattern) {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && typePattern.test(type));
}

export function expectHeading(name) {
  expect(screen.getAllByRole('heading', { name })).not.toHaveLength(0);
}

export async function requestCode(user) {
  await launchApp(user);
  await fillField('Mobile number', user.phone);
  await pressButton('Send code');
}

export async function signIn(user) {
  await requestCode(user);
  await fillField('Sign-in code', '123456');
}

export async function openAddressForm(buttonName = 'Add address') {
  await signIn(customer);
  await selectTab('Addresses');
  await pressButton(buttonName);
}
