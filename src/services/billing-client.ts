/** Store-signed proof of the ad-removal purchase, in the form that the server verifies. */
export type PurchaseReceipt =
  | { store: 'app_store'; signedTransaction: string }
  | { store: 'google_play'; purchaseData: string; signature: string };

export interface StorePurchase {
  /** StoreKit transaction ID or Play purchase token. */
  id: string;
  receipt: PurchaseReceipt;
  isAcknowledged: boolean;
}

/** A refunded purchase is `not_purchased`; `pending` awaits payment or a parent's approval. */
export type PurchaseState =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: 'not_purchased' };

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'already_owned' };

/** The device's app store, for the ad-removal product. A method rejects when the store fails. */
export interface BillingClient {
  readonly store: PurchaseReceipt['store'];
  /** Resolves to the localized price, or `null` if the store does not offer the product. */
  getPrice(): Promise<string | null>;
  /** Opens the store's payment sheet. */
  purchase(): Promise<PurchaseResult>;
  /** Synchronizes with the store account. iOS prompts for credentials, so it needs a user action. */
  restore(): Promise<PurchaseState | { status: 'cancelled' }>;
  /** Queries the store without a prompt. */
  getPurchaseState(): Promise<PurchaseState>;
  /** Resolves to whether the store lists a completed purchase that was not refunded. */
  isEntitled(): Promise<boolean>;
  /** Confirms delivery. Google Play refunds a purchase that is unacknowledged for three days. */
  acknowledgePurchase(purchase: StorePurchase): Promise<void>;
  /** Calls `listener` when the purchase state changes outside `purchase()`. Returns the cleanup. */
  subscribe(listener: () => void): () => void;
}
