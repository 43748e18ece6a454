import { useMemo } from 'react';

import { useServices } from '../services/ServicesContext';
import { useSettingsStore } from '../settings/settings-context';
import { createAccountClient, type AccountClient } from './account-client';

export function useAccountClient(): AccountClient {
  const { apiClient, tokenStore } = useServices();
  const settingsStore = useSettingsStore();
  return useMemo(
    () => createAccountClient({ apiClient, tokenStore, settingsStore }),
    [apiClient, tokenStore, settingsStore],
  );
}
