import { useState, type ReactNode } from 'react';
import { createStore } from 'zustand';

import { createStoreContext } from '../../services/create-store-context';

interface SheetQueueState {
  presentedSheetId: string | null;
}

export const sheetQueue = createStoreContext<SheetQueueState>('sheetQueue');

/** Lets one sheet be presented at a time: iOS drops a modal presented while another dismisses. */
export function SheetQueueProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore<SheetQueueState>(() => ({ presentedSheetId: null })));
  return <sheetQueue.Context value={store}>{children}</sheetQueue.Context>;
}
