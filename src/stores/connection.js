import { create } from 'zustand';

/**
 * `offline`: the phone has no network. `unreachable`: it has one, but the server does not answer.
 * @typedef {'connecting' | 'connected' | 'unreachable' | 'offline'} ConnectionStatus
 */

export const useConnectionStore = create(() => ({ status: 'connecting' }));

/** @returns {ConnectionStatus} */
export function readConnectionStatus() {
  return useConnectionStore.getState().status;
}

/** @param {ConnectionStatus} status */
export function setConnectionStatus(status) {
  useConnectionStore.setState({ status });
}
