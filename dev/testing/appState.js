import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Notifies the listeners that are subscribed to the AppState mock of React Native's Jest preset. */
export function emitAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const subscribedCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  return act(async () => subscribedCalls.forEach(([, listener]) => listener(appState)));
}
