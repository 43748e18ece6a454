import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativePurchase = {
  /** StoreKit transaction ID or Play purchase token. */
  id: string;
  /** StoreKit JWS or Play purchase JSON. */
  signedData: string;
  /** Play's detached signature of `signedData`. A JWS contains its own. */
  signature?: string;
  isPending: boolean;
  isAcknowledged: boolean;
};

export type NativePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled' | 'already_owned';
  /** Present when `status` is `purchased`. */
  purchase?: NativePurchase;
};

export interface Spec extends TurboModule {
  getPrice(productId: string): Promise<string | null>;
  purchaseProduct(productId: string): Promise<NativePurchaseResult>;
  /** Resolves to `null` if the product was never purchased or was refunded. */
  getPurchase(productId: string): Promise<NativePurchase | null>;
  /** iOS only; Play synchronizes on each query. Resolves to `false` if sign-in was cancelled. */
  readonly synchronizePurchases?: () => Promise<boolean>;
  acknowledgePurchase(purchaseId: string): Promise<void>;
  /** iOS only; Play reports updates once connected. Enables `onPurchaseUpdate`. Idempotent. */
  readonly observeTransactions?: () => void;

  readonly onPurchaseUpdate: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HangokBilling');
