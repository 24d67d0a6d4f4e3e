import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { configureApiClient } from '../../src/api/client.js';
import { queryClient } from '../../src/api/queryClient.js';
import { useControl } from '../../src/hooks/useControl.js';
import { useLiveConnection } from '../../src/hooks/useLiveConnection.js';
import { useRecord } from '../../src/hooks/useRecords.js';
import { ServicesContext } from '../../src/hooks/useServices.js';
import { createConnection } from '../../src/services/connection.js';
import { startSession } from '../../src/stores/authentication.js';
import { createFakeBackend } from '../fakes/backend.js';
import { buildDevice, buildInstallation, buildZone } from '../fakes/records.js';
import { TEST_TOKENS } from './services.js';
import { advanceTime } from './timers.js';

export const DEVICE_TARGET = { targetType: 'device', targetId: 'device-1' };
export const ZONE_TARGET = { targetType: 'zone', targetId: 'zone-1' };

/**
 * Connects the app's data layer to a fake backend with one installation, zone and device. Needs
 * fake timers. `getRecord` returns `target` as a screen shows it, and `getControl` its `useControl`.
 */
export async function openConnection(target = DEVICE_TARGET) {
  const backend = createFakeBackend({
    installations: [buildInstallation()],
    zones: [buildZone()],
    devices: [buildDevice()],
  });
  const services = { connection: createConnection(backend.socket) };
  configureApiClient({ adapter: backend.httpAdapter });
  startSession(TEST_TOKENS);

  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  renderHook(useLiveConnection, { wrapper });
  const { result, unmount } = renderHook(
    () => ({
      record: useRecord(target.targetType, target.targetId).data,
      control: useControl(target),
    }),
    { wrapper },
  );
  await advanceTime(10);

  return {
    backend,
    getRecord: () => result.current.record,
    getControl: () => result.current.control,
    leaveScreen: unmount,
  };
}
