import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError, isOutageError } from '../api/errors.js';
import { mergeScanResults } from '../helpers/wifi.js';
import { useHeaterRegistration } from './useHeaterRegistration.js';
import { usePairingClaim } from './usePairingClaim.js';
import { useServices } from './useServices.js';
import { useToast } from './useToast.js';

export const REGISTRATION_TIMEOUT_SECONDS = 120;

// Requests fail just after the phone changes network, and while iOS shows its local-network
// prompt. react-query holds each retry until the app is active again, which outlasts the prompt.
const ACCESS_POINT_RETRY_OPTIONS = {
  retry: (failureCount, error) => failureCount < 2 && !(error instanceof ApiError),
  retryDelay: 700,
};

/**
 * The pairing wizard's state machine: prepare, network, send, wait, finish.
 *
 * @param {object} options
 * @param {string} options.installationId
 * @param {string} [options.deviceId] The paired heater, for a change of Wi-Fi.
 * @param {string} [options.expectedSerial] That heater's serial; any other is rejected.
 */
export function usePairingWizard({ installationId, deviceId, expectedSerial }) {
  const { apiUrl, provisioning } = useServices();
  const { showError } = useToast();
  const { claimRefusal, getClaim, replaceClaim } = usePairingClaim({ installationId, deviceId });
  const [state, setState] = useState({ step: 'prepare' });
  const [heater, setHeater] = useState(null);
  const [attempt, setAttempt] = useState(null);
  const registration = useHeaterRegistration(attempt?.pairingId ?? null, state.deadline ?? null);

  function handleError(error) {
    if (!(error instanceof ApiError)) {
      setState(({ step }) => ({ step, failure: 'heater_unreachable' }));
    } else if (isOutageError(error)) {
      setState({ step: 'prepare', failure: 'internet_required' });
    } else {
      setState({ step: 'prepare' });
      showError(error);
    }
  }

  const scanMutation = useMutation({
    ...ACCESS_POINT_RETRY_OPTIONS,
    mutationFn: async () => {
      // A missing claim is reported now, before the user types a password.
      await getClaim();
      const info = await provisioning.getInfo();
      return { ...info, networks: mergeScanResults(await provisioning.scanNetworks()) };
    },
    onSuccess: (scannedHeater) => {
      const isExpected = !expectedSerial || scannedHeater.serial === expectedSerial;
      setHeater(scannedHeater);
      setState(isExpected ? { step: 'network' } : { step: 'prepare', failure: 'different_heater' });
    },
    onError: handleError,
  });

  const credentialsMutation = useMutation({
    ...ACCESS_POINT_RETRY_OPTIONS,
    mutationFn: async ({ ssid, password }) => {
      const { id: pairingId, claimToken } = await getClaim();
      // A heater that changes channel to join the network can lose its response and still register.
      setAttempt({ pairingId, ssid });
      await provisioning.sendCredentials({ ssid, password, serverUrl: apiUrl, claimToken });
    },
    onMutate: () => setState({ step: 'send' }),
    onSuccess: () =>
      setState({ step: 'wait', deadline: Date.now() + REGISTRATION_TIMEOUT_SECONDS * 1000 }),
    onError: handleError,
  });

  function restartWizard() {
    replaceClaim();
    setAttempt(null);
    setState({ step: 'prepare' });
  }

  return {
    step: registration.device ? 'finish' : state.step,
    failure: registration.device ? null : (state.failure ?? registration.failure),
    claimRefusal,
    attempt: attempt && { ssid: attempt.ssid, deadline: state.deadline },
    heater,
    registration,
    isScanning: scanMutation.isPending,
    scanNetworks: () => scanMutation.mutate(),
    sendCredentials: (credentials) => credentialsMutation.mutate(credentials),
    editCredentials: () => setState({ step: 'network' }),
    restartWizard,
  };
}
