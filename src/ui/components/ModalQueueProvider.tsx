import { useState, type ReactNode } from 'react';
import { createStore } from 'zustand';

import { createStoreContext } from '../../services/create-store-context';

interface ModalQueueState {
  presentedModalId: string | null;
}

export const modalQueue = createStoreContext<ModalQueueState>('modalQueue');

/** Lets one modal be presented at a time: iOS drops one presented while another dismisses. */
export function ModalQueueProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore<ModalQueueState>(() => ({ presentedModalId: null })));
  return <modalQueue.Context value={store}>{children}</modalQueue.Context>;
}
