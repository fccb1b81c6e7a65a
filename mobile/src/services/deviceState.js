import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Feeds connectivity and foreground state to TanStack Query. Returns a function that stops it. */
export function observeDeviceState() {
  // NetInfo's reachability probe calls a Google host by default, and none is needed: an unreachable server is
  // an error with Retry, not the offline state.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `null` means unknown.
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    // iOS reports `inactive` under a permission prompt, which is no reason to close the socket.
    focusManager.setFocused(appState !== 'background');
    // iOS delivers no network events in the background.
    if (appState === 'active') NetInfo.refresh();
  });
  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
