import { createStore, type StoreApi } from 'zustand';

import { ApiError } from '../api/api-error';
import { logError } from '../logging/logger';
import { createTaskQueue } from '../storage/task-queue';
import {
  isPurchaseStatus,
  restorePurchase,
  startPurchase,
  synchronizePurchase,
  type PurchaseDependencies,
  type PurchaseOutcome,
  type PurchaseStatus,
} from './purchase-operations';

const OPERATIONS_BY_ACTION = { purchase: startPurchase, restore: restorePurchase };

export type PurchaseAction = keyof typeof OPERATIONS_BY_ACTION;

export interface PurchaseStoreState {
  status: PurchaseStatus;
  runningAction: PurchaseAction | null;
  /** Resolves to `cancelled` if another action is running. */
  runAction: (action: PurchaseAction) => Promise<PurchaseOutcome>;
  refreshStatus: () => Promise<PurchaseOutcome>;
}

export function createPurchaseStore(
  dependencies: PurchaseDependencies,
): StoreApi<PurchaseStoreState> {
  // Runs operations in order. A slow `not_purchased` answer could otherwise undo a later payment.
  const enqueueOperation = createTaskQueue();

  return createStore<PurchaseStoreState>((set, get) => {
    async function runOperation(operation: typeof startPurchase): Promise<PurchaseOutcome> {
      const outcome = await enqueueOperation(() => operation(dependencies)).catch(error => {
        logError(error);
        return error instanceof ApiError ? ('server_failed' as const) : ('store_failed' as const);
      });
      if (isPurchaseStatus(outcome)) {
        set({ status: outcome });
      }
      return outcome;
    }

    return {
      status: 'not_purchased',
      runningAction: null,
      runAction: async action => {
        if (get().runningAction !== null) {
          return 'cancelled';
        }
        set({ runningAction: action });
        const outcome = await runOperation(OPERATIONS_BY_ACTION[action]);
        set({ runningAction: null });
        return outcome;
      },
      refreshStatus: () => runOperation(synchronizePurchase),
    };
  });
}
