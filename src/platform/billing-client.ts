import { Platform } from 'react-native';

import type {
  BillingClient,
  PurchaseReceipt,
  PurchaseResult,
  PurchaseState,
  StorePurchase,
} from '../services/billing-client';
import NativeBilling, { type NativePurchase } from './specs/NativeBilling';

/** The non-consumable product's ID in App Store Connect and in the Play Console. */
const PRODUCT_ID = 'remove_ads';

function buildReceipt({ signedData, signature }: NativePurchase): PurchaseReceipt {
  return signature === undefined
    ? { store: 'app_store', signedTransaction: signedData }
    : { store: 'google_play', purchaseData: signedData, signature };
}

function buildStorePurchase(nativePurchase: NativePurchase): StorePurchase {
  const { id, isAcknowledged } = nativePurchase;
  return { id, isAcknowledged, receipt: buildReceipt(nativePurchase) };
}

async function getPurchaseState(): Promise<PurchaseState> {
  const nativePurchase = await NativeBilling.getPurchase(PRODUCT_ID);
  if (!nativePurchase) {
    return { status: 'not_purchased' };
  }
  if (nativePurchase.isPending) {
    return { status: 'pending' };
  }
  return { status: 'purchased', purchase: buildStorePurchase(nativePurchase) };
}

async function purchaseProduct(): Promise<PurchaseResult> {
  const { status, purchase } = await NativeBilling.purchaseProduct(PRODUCT_ID);
  if (status !== 'purchased') {
    return { status };
  }
  if (!purchase) {
    throw new Error(`Store returned status=purchased without a purchase for ${PRODUCT_ID}`);
  }
  return { status, purchase: buildStorePurchase(purchase) };
}

export function createBillingClient(): BillingClient {
  return {
    store: Platform.OS === 'ios' ? 'app_store' : 'google_play',
    // iOS resolves nil as undefined.
    getPrice: async () => (await NativeBilling.getPrice(PRODUCT_ID)) ?? null,
    purchase: purchaseProduct,
    async restore() {
      const isSynchronized = await NativeBilling.synchronizePurchases();
      return isSynchronized ? getPurchaseState() : { status: 'cancelled' };
    },
    getPurchaseState,
    isEntitled: async () => (await getPurchaseState()).status === 'purchased',
    acknowledgePurchase: purchase => NativeBilling.acknowledgePurchase(purchase.id),
    subscribe(listener) {
      const subscription = NativeBilling.onPurchaseUpdate(listener);
      NativeBilling.observePurchases();
      return () => subscription.remove();
    },
  };
}
