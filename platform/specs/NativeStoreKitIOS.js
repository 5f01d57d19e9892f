// @flow
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type StoreProduct = {
  productId: string,
  displayPrice: string,
  price: number,
};

/** Times are in milliseconds since the epoch. Unknown values are absent. */
export type StoreTransaction = {
  productId: string,
  isVerified: boolean,
  isRevoked: boolean,
  isUpgraded: boolean,
  expiresAt?: number,
  gracePeriodExpiresAt?: number,
  willAutoRenew?: boolean,
};

/** `status` is 'success', 'pending' or 'userCancelled'. */
export type StorePurchaseResult = {
  status: string,
  transaction?: StoreTransaction,
};

/** A rejection's `code` is the name of the StoreKit error case. */
export interface Spec extends TurboModule {
  loadProducts(productIds: Array<string>): Promise<Array<StoreProduct>>;
  /** Finishes a verified transaction before it resolves. */
  purchaseProduct(productId: string): Promise<StorePurchaseResult>;
  /** Also finishes the verified transactions that were left unfinished. */
  listCurrentEntitlements(): Promise<Array<StoreTransaction>>;
  syncWithAppStore(): Promise<void>;
  showManageSubscriptions(): Promise<void>;
  /** Starts `onTransactionUpdated`. Later calls have no effect. */
  observeTransactions(): void;
  +onTransactionUpdated: CodegenTypes.EventEmitter<void>;
}

export const NativeStoreKitIOS: ?Spec =
  TurboModuleRegistry.get<Spec>('NativeStoreKitIOS');
