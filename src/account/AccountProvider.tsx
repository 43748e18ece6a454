import { useEffect, useState, type ReactNode } from 'react';
import { createStore } from 'zustand';

import { createStoreContext } from '../services/create-store-context';
import { useIsForeground, useIsOnline } from '../services/device-status';
import { useServices } from '../services/ServicesContext';
import { useSettingsStore } from '../settings/SettingsProvider';
import { createAccountClient, type AccountClient } from './account-client';
import { createAccountTaskStore, type AccountTaskState } from './account-task-store';

const accountTasksContext = createStoreContext<AccountTaskState>('accountTasks');
export const useAccountTasks = accountTasksContext.useSelector;

const clientContext = createStoreContext<AccountClient>('account client');

export function useAccountClient(): AccountClient {
  return clientContext.useStore().getState();
}

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const settingsStore = useSettingsStore();
  const [taskStore] = useState(createAccountTaskStore);
  const [clientStore] = useState(() =>
    createStore(() => createAccountClient({ ...services, settingsStore })),
  );
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isOnline && isForeground) {
      clientStore.getState().revokeSignedOutTokens();
    }
  }, [clientStore, isOnline, isForeground]);

  return (
    <clientContext.Context value={clientStore}>
      <accountTasksContext.Context value={taskStore}>{children}</accountTasksContext.Context>
    </clientContext.Context>
  );
}
