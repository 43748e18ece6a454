import { useMemo, useState, type ReactNode } from 'react';

import { createStoreContext } from '../services/create-store-context';
import { useServices } from '../services/ServicesContext';
import { useSettingsStore } from '../settings/SettingsProvider';
import { createAccountClient, type AccountClient } from './account-client';
import { createAccountTaskStore, type AccountTaskState } from './account-task-store';

const accountTasksContext = createStoreContext<AccountTaskState>('accountTasks');
export const useAccountTasks = accountTasksContext.useSelector;

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createAccountTaskStore);
  return <accountTasksContext.Context value={store}>{children}</accountTasksContext.Context>;
}

export function useAccountClient(): AccountClient {
  const { apiClient, tokenStore } = useServices();
  const settingsStore = useSettingsStore();
  return useMemo(
    () => createAccountClient({ apiClient, tokenStore, settingsStore }),
    [apiClient, tokenStore, settingsStore],
  );
}
