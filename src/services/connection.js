import throttle from 'lodash/throttle.js';
import { isOutageError } from '../api/errors.js';
import { isServerQuery, queryClient, refetchResources } from '../api/queryClient.js';
import { readConnectionStatus, setConnectionStatus } from '../stores/connection.js';
import {
  releaseHeldCommand,
  requeueSentCommands,
  usePendingCommandsStore,
} from '../stores/pendingCommands.js';
import {
  hasOverdueAck,
  requestLostAcks,
  sendQueuedCommands,
  settleCommand,
} from './commandSender.js';
import { clearLiveUpdates, handleResourceChangedEvent, handleStateEvent } from './liveUpdates.js';
import { subscribeToNetwork, subscribeToPause, subscribeToResume } from './phoneEvents.js';
import { startServerProbe, stopServerProbe } from './serverProbe.js';

const QUEUE_CHECK_INTERVAL_MS = 5000;
const MIN_RECOVERY_INTERVAL_MS = 3000;

/**
 * Keeps `socket` connected, the query cache current and the command queue moving.
 * @param {import('socket.io-client').Socket} socket
 */
export function createConnection(socket) {
  const hasNetwork = () => readConnectionStatus() !== 'offline';

  /** Calls `handler` for each socket event named `eventName`. Returns the unsubscribe function. */
  function subscribe(eventName, handler) {
    socket.on(eventName, handler);
    return () => socket.off(eventName, handler);
  }

  /** Replaces a socket that can be dead without having noticed it. */
  function reconnectSocket() {
    if (hasNetwork()) {
      socket.disconnect().connect();
    }
  }

  function handleConnect() {
    stopServerProbe();
    setConnectionStatus('connected');
    sendQueuedCommands(socket);
    requestLostAcks(socket);
    refetchResources();
  }

  /** Covers what socket.io does not retry: a refused or expired token, and a database outage. */
  const recoverConnection = throttle(() => {
    if (hasNetwork() && readConnectionStatus() !== 'connected') {
      startServerProbe({
        onFailure: () => setConnectionStatus('unreachable'),
        onSuccess: reconnectSocket,
      });
    }
  }, MIN_RECOVERY_INTERVAL_MS);

  function handleOutage() {
    if (hasNetwork()) {
      setConnectionStatus('unreachable');
      requeueSentCommands();
      recoverConnection();
    }
  }

  function handleConnectError(error) {
    if (error.data?.code === 'unauthorized') {
      recoverConnection();
    } else {
      handleOutage();
    }
  }

  function handleDisconnect(reason) {
    if (readConnectionStatus() === 'connected') {
      setConnectionStatus('connecting');
    }
    requeueSentCommands();
    if (reason === 'io server disconnect') {
      recoverConnection();
    }
  }

  function handleAck(ack) {
    if (!ack.ok && isOutageError(ack.error)) {
      handleOutage();
    } else {
      settleCommand(ack);
    }
  }

  function handleQueryEvent({ query, action }) {
    if (action?.type !== 'error' || !isServerQuery(query)) {
      return;
    }
    // Its screen offers a retry, which the refetch after a recovery would replace with a skeleton.
    const isSlowFirstLoad = action.error.code === 'timeout' && query.state.data === undefined;
    if (isOutageError(action.error) && !isSlowFirstLoad) {
      handleOutage();
    }
  }

  function handleNetworkChange(isNetworkAvailable) {
    stopServerProbe();
    setConnectionStatus(isNetworkAvailable ? 'connecting' : 'offline');
    socket.disconnect();
    reconnectSocket();
  }

  function checkQueue() {
    if (hasOverdueAck()) {
      reconnectSocket();
    }
    sendQueuedCommands(socket);
  }

  /** Connects for the signed-in account. Returns the function that closes the connection. */
  function open() {
    requeueSentCommands();
    checkQueue();
    const queueTimer = setInterval(checkQueue, QUEUE_CHECK_INTERVAL_MS);
    const unsubscribeFunctions = [
      subscribe('connect', handleConnect),
      subscribe('connect_error', handleConnectError),
      subscribe('disconnect', handleDisconnect),
      subscribe('ack', handleAck),
      subscribe('state', handleStateEvent),
      subscribe('resource_changed', handleResourceChangedEvent),
      usePendingCommandsStore.subscribe(() => sendQueuedCommands(socket)),
      queryClient.getQueryCache().subscribe(handleQueryEvent),
      subscribeToPause(releaseHeldCommand),
      subscribeToResume(reconnectSocket),
      subscribeToNetwork(handleNetworkChange),
    ];

    return function close() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      clearInterval(queueTimer);
      recoverConnection.cancel();
      stopServerProbe();
      socket.disconnect();
      clearLiveUpdates();
      setConnectionStatus('connecting');
    };
  }

  return { open, subscribe };
}
