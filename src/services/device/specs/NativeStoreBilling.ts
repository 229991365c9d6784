import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type StorePurchase = {
  productId: string;
  /** Google Play's purchase token, or StoreKit's transaction id. */
  token: string;
  /** Only Google Play reports `pending`. Only StoreKit reports `unverified` and `inactive`. */
  state: 'purchased' | 'pending' | 'unverified' | 'inactive';
  /** True once acknowledged (Google Play) or finished (StoreKit). */
  isFinished: boolean;
};

/** Only Google Play reports `alreadyOwned`. */
export type PurchaseFlowResult = 'purchased' | 'pending' | 'cancelled' | 'alreadyOwned';

/** Google Play's billing client on Android, StoreKit 2 on iOS. A store error rejects the promise. */
export interface Spec extends TurboModule {
  /** Resolves to null if the store does not sell `productId`. */
  queryDisplayPrice(productId: string, isSubscription: boolean): Promise<string | null>;
  /** Lists current purchases, and expired or refunded (`inactive`) ones that are not finished. */
  queryPurchases(): Promise<StorePurchase[]>;
  launchPurchaseFlow(productId: string, isSubscription: boolean): Promise<PurchaseFlowResult>;
  finishPurchase(token: string): Promise<void>;
  /** Prompts for an App Store sign-in. Does nothing on Android. */
  syncPurchases(): Promise<void>;
  /** Emits when a purchase changes outside `launchPurchaseFlow`. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
