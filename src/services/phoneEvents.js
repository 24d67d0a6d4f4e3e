import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// The socket is the reachability test, so NetInfo need not poll a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Calls `onChange(hasNetwork)` with the present state, then whenever it or the network type changes.
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToNetwork(onChange) {
  let previousState = {};
  const unsubscribeFromNetwork = NetInfo.addEventListener((state) => {
    if (state.isConnected !== previousState.isConnected || state.type !== previousState.type) {
      previousState = state;
      // `isConnected` is null while unknown.
      onChange(state.isConnected !== false);
    }
  });
  // iOS does not report a change that happens while the app is in the background.
  const unsubscribeFromResume = subscribeToResume(() => NetInfo.refresh());

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromResume();
  };
}

/**
 * Calls `onResume` whenever the app returns from the background.
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToResume(onResume) {
  let wasInBackground = false;
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      wasInBackground = true;
    } else if (appState === 'active' && wasInBackground) {
      wasInBackground = false;
      onResume();
    }
  });
  return () => subscription.remove();
}

/**
 * Calls `onPause` whenever the app leaves the foreground. Timers can stop from then on.
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToPause(onPause) {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') {
      onPause();
    }
  });
  return () => subscription.remove();
}
