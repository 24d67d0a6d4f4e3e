import { emitAppState } from '../../dev/testing/appState.js';
import { DEVICE_TARGET, openConnection, ZONE_TARGET } from '../../dev/testing/connection.jsx';
import { setNetworkAvailable } from '../../dev/testing/network.js';
import { advanceTime, runAndAdvance } from '../../dev/testing/timers.js';
import { refetchResources } from '../api/queryClient.js';
import {
  enqueueCommand,
  getCommands,
  retryCommand,
  usePendingCommandsStore,
} from '../stores/pendingCommands.js';
import { useToastStore } from '../stores/toast.js';

const MINUTE_MS = 60_000;

describe('while connected', () => {
  test('eight taps 150 ms apart, then leaving the screen, send one command', async () => {
    const { backend, getControl, leaveScreen } = await openConnection();

    for (const setpointC of [17.5, 18, 18.5, 19, 19.5, 20, 20.5, 21]) {
      await runAndAdvance(150, () => getControl().sendDebouncedCommand({ setpointC }));
    }
    leaveScreen();
    await advanceTime(1000);

    expect(backend.listSentSettings()).toEqual([{ setpointC: 21 }]);
  });

  test('a debounced tap is sent at once when the app leaves the foreground', async () => {
    const { backend, getControl } = await openConnection();
    await runAndAdvance(10, () => getControl().sendDebouncedCommand({ setpointC: 21 }));

    await emitAppState('background');

    expect(backend.listSentSettings()).toEqual([{ setpointC: 21 }]);
  });

  test('a late state event does not revert a tap', async () => {
    const { backend, getRecord } = await openConnection();
    backend.onCommand = () => backend.reportState('device-1', { setpointC: 20 });

    await runAndAdvance(1000, () => enqueueCommand(DEVICE_TARGET, { setpointC: 21 }));

    expect(getRecord()).toMatchObject({ version: 2, setpointC: 21 });
  });

  test('a refusal restores the true value, with a message', async () => {
    const { backend, getRecord } = await openConnection();
    backend.onCommand = (command) => backend.refuseCommand(command, 'device_timeout');

    await runAndAdvance(1000, () => enqueueCommand(DEVICE_TARGET, { setpointC: 21 }));

    expect(getRecord().setpointC).toBe(20);
    expect(useToastStore.getState().toast.error.code).toBe('device_timeout');
  });

  test('a zone keeps its acknowledged value while the refetch is slow', async () => {
    const { backend, getRecord } = await openConnection(ZONE_TARGET);
    backend.routes['GET /zones'] = () => new Promise(() => {});

    await runAndAdvance(1000, () => enqueueCommand(ZONE_TARGET, { mode: 'eco' }));

    expect(getCommands()).toEqual([]);
    expect(getRecord().mode).toBe('eco');
  });

  test('a cancelled refetch does not revert an acknowledged value', async () => {
    const { backend, getRecord } = await openConnection(ZONE_TARGET);
    backend.routes['GET /zones'] = () => new Promise(() => {});
    refetchResources();
    await advanceTime(10);
    await runAndAdvance(10, () => enqueueCommand(ZONE_TARGET, { mode: 'eco' }));

    refetchResources();
    await advanceTime(10);

    expect(getRecord().mode).toBe('eco');
  });

  test('a tap whose state event was missed stays shown while the refetch is slow', async () => {
    const { backend, getRecord } = await openConnection();
    backend.onCommand = () => {};
    await runAndAdvance(10, () => enqueueCommand(DEVICE_TARGET, { setpointC: 21 }));
    await runAndAdvance(10, () => setNetworkAvailable(false));
    backend.routes['GET /devices'] = () => new Promise(() => {});
    await runAndAdvance(10, () => setNetworkAvailable(true));
    const [{ commandId }] = backend.commands;

    await runAndAdvance(10, () => backend.emitToApp('ack', { commandId, ok: true }));

    expect(getRecord().setpointC).toBe(21);
  });

  test("the refusal of another phone's command shows no message", async () => {
    const { backend } = await openConnection();

    await runAndAdvance(10, () => backend.refuseCommand({ commandId: 'other' }, 'device_timeout'));

    expect(useToastStore.getState().toast).toBeNull();
  });

  test('a command whose ack is lost is resent under the same id', async () => {
    const { backend } = await openConnection();
    backend.onCommand = () => {};

    await runAndAdvance(21_000, () => enqueueCommand(DEVICE_TARGET, { setpointC: 21 }));

    expect(backend.commands).toEqual([backend.commands[0], backend.commands[0]]);
  });

  test('a command refused by a database outage is sent again after it', async () => {
    const { backend } = await openConnection();
    backend.onCommand = (command) => {
      backend.onCommand = backend.confirmCommand;
      backend.refuseCommand(command, 'service_unavailable');
    };

    await runAndAdvance(2000, () => enqueueCommand(DEVICE_TARGET, { setpointC: 21 }));

    expect(backend.devices[0].setpointC).toBe(21);
  });

  test('a command names the unacknowledged command that the server must apply first', async () => {
    const { backend } = await openConnection();
    await runAndAdvance(10, () => enqueueCommand(DEVICE_TARGET, { lock: true }));
    backend.onCommand = () => {};

    await runAndAdvance(10, () => enqueueCommand(DEVICE_TARGET, { mode: 'off' }));
    await runAndAdvance(10, () => enqueueCommand(ZONE_TARGET, { mode: 'eco' }));

    const [, offCommand, ecoCommand] = backend.commands;
    expect(offCommand.previousCommandId).toBeUndefined();
    expect(ecoCommand.previousCommandId).toBe(offCommand.commandId);
  });
});

describe('when the ack is lost and the phone stays offline for 11 minutes', () => {
  /** The server handles the command with `handleCommand(backend, command)` meanwhile. */
  async function reconnectAfterLostAck(handleCommand) {
    const { backend } = await openConnection();
    backend.onCommand = () => {};
    await runAndAdvance(10, () => enqueueCommand(DEVICE_TARGET, { setpointC: 25 }));
    await runAndAdvance(10, () => setNetworkAvailable(false));
    handleCommand(backend, backend.commands[0]);
    jest.setSystemTime(Date.now() + 11 * MINUTE_MS);
    await runAndAdvance(10, () => setNetworkAvailable(true));
    return backend;
  }

  test('an applied command leaves the queue without being resent', async () => {
    const { commands } = await reconnectAfterLostAck((backend, command) =>
      backend.confirmCommand(command),
    );

    expect(getCommands()).toEqual([]);
    expect(commands).toHaveLength(1);
  });

  test('a refused command stays listed as failed', async () => {
    await reconnectAfterLostAck((backend, command) =>
      backend.refuseCommand(command, 'device_timeout'),
    );

    expect(getCommands()).toMatchObject([{ status: 'failed' }]);
  });
});

describe('while offline', () => {
  async function queueSetpoint(setpointC) {
    const connection = await openConnection();
    await runAndAdvance(10, () => setNetworkAvailable(false));
    await runAndAdvance(10, () => enqueueCommand(DEVICE_TARGET, { setpointC }));
    return connection;
  }

  test('a command shows at once, as queued', async () => {
    const { getRecord, getControl } = await queueSetpoint(25);

    expect(getRecord().setpointC).toBe(25);
    expect(getControl().isQueued).toBe(true);
  });

  test('commands are sent in order on reconnect', async () => {
    const { backend } = await queueSetpoint(25);
    await runAndAdvance(10, () => enqueueCommand(ZONE_TARGET, { mode: 'eco' }));
    await runAndAdvance(9 * MINUTE_MS, () => enqueueCommand(DEVICE_TARGET, { lock: true }));

    await runAndAdvance(10, () => setNetworkAvailable(true));

    expect(backend.listSentSettings()).toEqual([
      { setpointC: 25 },
      { mode: 'eco' },
      { lock: true },
    ]);
  });

  test('a command is failed after 10 minutes, and never sent', async () => {
    const { backend, getRecord } = await queueSetpoint(25);
    jest.setSystemTime(Date.now() + 11 * MINUTE_MS);

    await runAndAdvance(10, () => setNetworkAvailable(true));

    expect(getCommands()).toMatchObject([{ status: 'failed' }]);
    expect(backend.commands).toEqual([]);
    expect(getRecord().setpointC).toBe(20);
  });

  test('a failed command stays listed after a new tap on the same control', async () => {
    await queueSetpoint(25);
    await advanceTime(11 * MINUTE_MS);

    await runAndAdvance(10, () => enqueueCommand(DEVICE_TARGET, { setpointC: 22 }));

    expect(getCommands()).toMatchObject([{ status: 'failed' }, { status: 'queued' }]);
  });

  test('a failed command is retried under a new id', async () => {
    const { backend } = await queueSetpoint(25);
    await advanceTime(11 * MINUTE_MS);
    await runAndAdvance(10, () => setNetworkAvailable(true));
    const [failedCommand] = getCommands();

    await runAndAdvance(10, () => retryCommand(failedCommand));

    expect(backend.listSentSettings()).toEqual([{ setpointC: 25 }]);
    expect(backend.commands[0].commandId).not.toBe(failedCommand.id);
  });
});

describe('after a restart', () => {
  function restoreUnacknowledgedCommand(ageMs) {
    const createdAt = Date.now() - ageMs;
    const command = { id: 'stored', target: DEVICE_TARGET, payload: { setpointC: 25 }, createdAt };
    usePendingCommandsStore.setState({
      commands: [{ ...command, status: 'sent', sentAt: createdAt }],
    });
  }

  test('a command of 9 minutes ago is resent under its id', async () => {
    restoreUnacknowledgedCommand(9 * MINUTE_MS);

    const { backend } = await openConnection();

    expect(backend.commands).toMatchObject([{ commandId: 'stored' }]);
  });

  test('a command of 11 minutes ago is failed, and never sent', async () => {
    restoreUnacknowledgedCommand(11 * MINUTE_MS);

    const { backend } = await openConnection();

    expect(getCommands()).toMatchObject([{ status: 'failed' }]);
    expect(backend.commands).toEqual([]);
  });
});
