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

type NativePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled' | 'already_owned';
  /** Present when `status` is `purchased`. */
  purchase?: NativePurchase;
};

export interface Spec extends TurboModule {
  getPrice(productId: string): Promise<string | null>;
  purchaseProduct(productId: string): Promise<NativePurchaseResult>;
  /** Resolves to `null` if the product was never purchased or was refunded. */
  getPurchase(productId: string): Promise<NativePurchase | null>;
  /** Resolves to `false` if the user cancelled the store's sign-in prompt. */
  synchronizePurchases(): Promise<boolean>;
  acknowledgePurchase(purchaseId: string): Promise<void>;
  /** Enables `onPurchaseUpdate`. Idempotent. */
  observePurchases(): void;

  readonly onPurchaseUpdate: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HangokBilling');
