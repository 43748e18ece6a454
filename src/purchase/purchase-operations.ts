import type { ApiClient } from '../api/api-client';
import { getPurchaseAvailability, verifyPurchase } from '../api/generated/sdk.gen';
import { readResponse } from '../api/read-response';
import { logError } from '../logging/logger';
import type { BillingClient, PurchaseState, StorePurchase } from '../services/billing-client';
import type { KeyValueStorage } from '../services/key-value-storage';
import { isAwaitingApproval, recordApprovalRequest } from './pending-purchase';

export interface PurchaseDependencies {
  apiClient: ApiClient;
  billingClient: BillingClient;
  keyValueStorage: KeyValueStorage;
  getAdsRemoved: () => boolean;
  setAdsRemoved: (adsRemoved: boolean) => Promise<void>;
}

/** `unverified` is paid, with ads still shown. `unacknowledged` is verified, with ads removed. */
export type PurchaseStatus =
  'not_purchased' | 'pending' | 'unverified' | 'unacknowledged' | 'purchased' | 'refunded';

/** The outcomes that leave the status as it was. */
const INCOMPLETE_OUTCOMES = ['cancelled', 'unavailable', 'store_failed', 'server_failed'] as const;

export type PurchaseOutcome = PurchaseStatus | (typeof INCOMPLETE_OUTCOMES)[number];

export function isPurchaseStatus(outcome: PurchaseOutcome): outcome is PurchaseStatus {
  return !INCOMPLETE_OUTCOMES.some(incompleteOutcome => incompleteOutcome === outcome);
}

async function verifyReceipt(
  apiClient: ApiClient,
  { receipt }: StorePurchase,
): Promise<PurchaseStatus> {
  try {
    const { status } = await readResponse(verifyPurchase({ client: apiClient, body: receipt }));
    return status;
  } catch (error) {
    // A rejected receipt is also retried, because the cause can be a wrong key on the server.
    logError(error);
    return 'unverified';
  }
}

async function acknowledgePurchase(
  billingClient: BillingClient,
  purchase: StorePurchase,
): Promise<PurchaseStatus> {
  try {
    await billingClient.acknowledgePurchase(purchase);
    return 'purchased';
  } catch (error) {
    logError(error);
    return 'unacknowledged';
  }
}

/** Makes `adsRemoved` match the store's `state`. Only a verified receipt sets it to true. */
async function applyPurchaseState(
  { apiClient, billingClient, keyValueStorage, getAdsRemoved, setAdsRemoved }: PurchaseDependencies,
  state: PurchaseState,
): Promise<PurchaseStatus> {
  if (state.status !== 'purchased') {
    if (getAdsRemoved()) {
      await setAdsRemoved(false);
    }
    return (await isAwaitingApproval(keyValueStorage)) ? 'pending' : state.status;
  }
  const { purchase } = state;
  if (!getAdsRemoved()) {
    const verifiedStatus = await verifyReceipt(apiClient, purchase);
    if (verifiedStatus !== 'purchased') {
      return verifiedStatus;
    }
    await setAdsRemoved(true);
  }
  return purchase.isAcknowledged ? 'purchased' : acknowledgePurchase(billingClient, purchase);
}

/** Applies a refund, an approved payment or an incomplete purchase, without a prompt. */
export async function synchronizePurchase(
  dependencies: PurchaseDependencies,
): Promise<PurchaseOutcome> {
  return applyPurchaseState(dependencies, await dependencies.billingClient.getPurchaseState());
}

export async function restorePurchase(
  dependencies: PurchaseDependencies,
): Promise<PurchaseOutcome> {
  const result = await dependencies.billingClient.restore();
  return result.status === 'cancelled' ? 'cancelled' : applyPurchaseState(dependencies, result);
}

async function isPurchaseAvailable({
  apiClient,
  billingClient,
}: PurchaseDependencies): Promise<boolean> {
  const [{ stores }, price] = await Promise.all([
    readResponse(getPurchaseAvailability({ client: apiClient })),
    billingClient.getPrice(),
  ]);
  return stores.includes(billingClient.store) && price !== null;
}

/** Opens the payment sheet, unless the product is owned or pending, or the server could not verify it. */
export async function startPurchase(dependencies: PurchaseDependencies): Promise<PurchaseOutcome> {
  const { billingClient, keyValueStorage } = dependencies;
  const isEntitled = await billingClient.isEntitled();
  const status = await synchronizePurchase(dependencies);
  if (isEntitled || status === 'pending') {
    return status;
  }
  if (!(await isPurchaseAvailable(dependencies))) {
    return 'unavailable';
  }
  const result = await billingClient.purchase();
  if (result.status === 'pending' && billingClient.store === 'app_store') {
    await recordApprovalRequest(keyValueStorage).catch(logError);
  }
  switch (result.status) {
    case 'cancelled':
      return 'cancelled';
    case 'already_owned':
      return restorePurchase(dependencies);
    default:
      return applyPurchaseState(dependencies, result);
  }
}
