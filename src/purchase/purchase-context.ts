import { createStoreContext } from '../services/create-store-context';
import type { PurchaseStoreState } from './purchase-store';

export const { Context: PurchaseContext, useSelector: usePurchase } =
  createStoreContext<PurchaseStoreState>('purchase');
