import { useEffect, useState, type ReactNode } from 'react';

import { createStoreContext } from '../services/create-store-context';
import { useServices } from '../services/ServicesContext';
import { createQueueStore, type QueueState } from './queue-store';

const queueContext = createStoreContext<QueueState>('queue');
export const useQueueStore = queueContext.useStore;
export const useQueue = queueContext.useSelector;

export function QueueProvider({ children }: { children: ReactNode }): ReactNode {
  const { keyValueStorage } = useServices();
  const [store] = useState(() => createQueueStore(keyValueStorage));

  useEffect(() => {
    store.getState().loadCollection();
  }, [store]);

  return <queueContext.Context value={store}>{children}</queueContext.Context>;
}
