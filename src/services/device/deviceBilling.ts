import { Linking, Platform } from 'react-native';
import type { Entitlement, ProductId } from '../../domain/entitlement/entitlement';
import type { Billing, Product, PurchaseOutcome } from '../Billing';
import { logWarning } from '../logger';
import NativeStoreBilling, { type StorePurchase } from './specs/NativeStoreBilling';

/** `storeId` is the product id in both App Store Connect and Play Console. */
const STORE_PRODUCTS: Record<ProductId, { storeId: string; isSubscription: boolean }> = {
  plusMonthly: { storeId: 'app.kotsulog.plus.monthly', isSubscription: true },
  plusLifetime: { storeId: 'app.kotsulog.plus.lifetime', isSubscription: false },
};

const PRODUCT_IDS: ProductId[] = ['plusMonthly', 'plusLifetime'];

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

function queryDisplayPrice(productId: ProductId): Promise<string | null> {
  const { storeId, isSubscription } = STORE_PRODUCTS[productId];
  return NativeStoreBilling.queryDisplayPrice(storeId, isSubscription);
}

function hasPurchase(
  purchases: StorePurchase[],
  productId: ProductId,
  state: StorePurchase['state'],
): boolean {
  const { storeId } = STORE_PRODUCTS[productId];
  return purchases.some(purchase => purchase.productId === storeId && purchase.state === state);
}

function shouldFinishPurchase({ state, isFinished }: StorePurchase): boolean {
  return !isFinished && (state === 'purchased' || state === 'inactive');
}

/** Google Play refunds a purchase that is not acknowledged in 3 days, so every query retries. */
async function queryAndFinishPurchases(): Promise<StorePurchase[]> {
  const purchases = await NativeStoreBilling.queryPurchases();
  for (const { productId, token } of purchases.filter(shouldFinishPurchase)) {
    await NativeStoreBilling.finishPurchase(token).catch(error =>
      logWarning(`finishPurchase failed for ${productId}`, error),
    );
  }
  return purchases;
}

async function getProducts(): Promise<Product[]> {
  const displayPrices = await Promise.all(PRODUCT_IDS.map(queryDisplayPrice));
  const products = PRODUCT_IDS.flatMap((id, index) => {
    const displayPrice = displayPrices[index];
    return displayPrice ? [{ id, displayPrice }] : [];
  });
  if (products.length === 0) {
    throw new Error(`The store sells none of ${PRODUCT_IDS.join(', ')}`);
  }
  return products;
}

async function getCurrentEntitlement(): Promise<Entitlement> {
  // Offline, both stores serve a purchase query from their cache, which would renew the offline
  // grace period forever. A product query needs the network, so it rejects instead.
  const [purchases] = await Promise.all([
    queryAndFinishPurchases(),
    queryDisplayPrice('plusMonthly'),
  ]);
  if (hasPurchase(purchases, 'plusLifetime', 'purchased')) {
    return 'plusLifetime';
  }
  return hasPurchase(purchases, 'plusMonthly', 'purchased') ? 'plusMonthly' : 'free';
}

/** Google Play also reports a product as already owned while its payment is pending. */
async function getOwnedProductOutcome(productId: ProductId): Promise<PurchaseOutcome> {
  const purchases = await queryAndFinishPurchases();
  if (hasPurchase(purchases, productId, 'purchased')) {
    return 'purchased';
  }
  if (hasPurchase(purchases, productId, 'pending')) {
    return 'pending';
  }
  throw new Error(`The store reports ${productId} as owned, but lists no purchase of it`);
}

async function purchaseProduct(productId: ProductId): Promise<PurchaseOutcome> {
  const { storeId, isSubscription } = STORE_PRODUCTS[productId];
  const result = await NativeStoreBilling.launchPurchaseFlow(storeId, isSubscription);
  if (result === 'alreadyOwned') {
    return getOwnedProductOutcome(productId);
  }
  if (result === 'purchased') {
    // The payment is complete, so a failure here must not reject the purchase.
    await queryAndFinishPurchases().catch(error => logWarning('queryPurchases failed', error));
  }
  return result;
}

export function createDeviceBilling(): Billing {
  return {
    getProducts,
    purchaseProduct,
    getCurrentEntitlement,
    async restorePurchases() {
      await NativeStoreBilling.syncPurchases();
      return getCurrentEntitlement();
    },
    subscribeToPurchaseUpdates(listener) {
      const subscription = NativeStoreBilling.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
    openSubscriptionManagement: () =>
      Linking.openURL(
        Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : GOOGLE_PLAY_SUBSCRIPTIONS_URL,
      ),
  };
}
