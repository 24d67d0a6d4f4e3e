import { createStore } from 'zustand/vanilla';

const networkStore = createStore(() => ({ isConnected: true }));

/** The part of NetInfo that the app uses. */
export const fakeNetInfo = {
  configure() {},
  refresh: jest.fn(),
  addEventListener(listener) {
    listener(networkStore.getState());
    return networkStore.subscribe(listener);
  },
};

/** Switches the phone's network on or off. Wrap it in `act` once the app has rendered. */
export function setNetworkAvailable(isConnected) {
  networkStore.setState({ isConnected });
}
