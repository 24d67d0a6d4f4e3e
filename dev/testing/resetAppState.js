import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryClient } from '../../src/api/queryClient.js';
import { useAuthenticationStore } from '../../src/stores/authentication.js';
import { useConnectionStore } from '../../src/stores/connection.js';
import { usePendingCommandsStore } from '../../src/stores/pendingCommands.js';
import { usePendingPreferencesStore } from '../../src/stores/pendingPreferences.js';
import { usePreferencesStore } from '../../src/stores/preferences.js';
import { useToastStore } from '../../src/stores/toast.js';
import { setNetworkAvailable } from './network.js';

const STORES = [
  useAuthenticationStore,
  useConnectionStore,
  usePendingCommandsStore,
  usePendingPreferencesStore,
  usePreferencesStore,
  useToastStore,
];

beforeEach(async () => {
  STORES.forEach((store) => store.setState(store.getInitialState(), true));
  queryClient.clear();
  setNetworkAvailable(true);
  await AsyncStorage.clear();
});
