// @flow
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** The price is that of the offer's last, recurring, pricing phase. */
export type PlayOffer = {
  productId: string,
  offerId: ?string,
  offerToken: string,
  formattedPrice: string,
  priceAmountMicros: number,
};

export type PlayPurchase = {
  productIds: Array<string>,
  purchaseToken: string,
  purchaseState: number,
  isAcknowledged: boolean,
  isAutoRenewing: boolean,
  originalJson: string,
  signature: string,
};

export type PurchasesUpdate = {
  responseCode: number,
  purchases: Array<PlayPurchase>,
};

/** A rejection's `code` is the BillingResponseCode, as a decimal string. */
export interface Spec extends TurboModule {
  queryOffers(productIds: Array<string>): Promise<Array<PlayOffer>>;
  /** Omits expired, revoked, paused and on-hold subscriptions. */
  queryPurchases(): Promise<Array<PlayPurchase>>;
  /**
   * Resolves when the sheet opens; `onPurchasesUpdated` has the result.
   * `offerToken` must come from the latest `queryOffers` for `productId`.
   */
  launchBillingFlow(
    productId: string,
    offerToken: string,
    oldProductId: ?string,
    oldPurchaseToken: ?string,
  ): Promise<void>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
  /** `publicKey` and `signature` are Base64. False if either is malformed. */
  verifySignature(
    publicKey: string,
    signedData: string,
    signature: string,
  ): boolean;
  +onPurchasesUpdated: CodegenTypes.EventEmitter<PurchasesUpdate>;
}

export const NativePlayBillingAndroid: ?Spec = TurboModuleRegistry.get<Spec>(
  'NativePlayBillingAndroid',
);
