import { Linking, Platform } from 'react-native';
import { type Entitlement, hasPremium, type Plan } from '@/domain/entitlement';
import { BillingError, type BillingService, type Offer } from '@/services/billing';
import {
  getStoreBillingModule,
  type StoreBillingModule,
  type StorePurchase,
} from '../../../modules/store-billing';
import { convertToBillingError, isAlreadyOwnedError } from './store-billing-errors';
import {
  deriveEntitlement,
  findPremiumPurchase,
  hasEligibleTrial,
  PRODUCT_IDS,
  selectStoreOffer,
} from './store-billing-records';

const PLANS: Plan[] = ['monthly', 'yearly'];
const ANDROID_PACKAGE = 'app.nutshelf';
const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

export function createStoreBilling(): BillingService {
  return {
    getStatus: () => callStore(getStatus),
    getOffers: () => callStore(getOffers),
    purchase: (plan) => callStore((nativeModule) => purchasePlan(nativeModule, plan)),
    restore: () => callStore(restorePurchases),
    openSubscriptionManagement: () => callStore(openSubscriptionManagement),
  };
}

/** Runs `operation` with the native module and converts every failure to a `BillingError`. */
async function callStore<Result>(
  operation: (nativeModule: StoreBillingModule) => Promise<Result>,
): Promise<Result> {
  const nativeModule = getStoreBillingModule();
  if (!nativeModule) {
    throw new BillingError('storeUnavailable', 'The native module StoreBilling is not linked');
  }
  try {
    return await operation(nativeModule);
  } catch (error) {
    throw convertToBillingError(error, 'storeUnavailable');
  }
}

async function getStatus(nativeModule: StoreBillingModule): Promise<Entitlement> {
  return deriveEntitlement(await queryPurchases(nativeModule), new Date());
}

async function getOffers(nativeModule: StoreBillingModule): Promise<Offer[]> {
  const storeOffers = await nativeModule.getOffers(Object.values(PRODUCT_IDS));
  return PLANS.map((plan) => {
    const storeOffer = selectStoreOffer(storeOffers, plan);
    const { price, localizedPrice } = storeOffer;
    return { plan, price, localizedPrice, isTrialEligible: hasEligibleTrial(storeOffer) };
  });
}

async function purchasePlan(nativeModule: StoreBillingModule, plan: Plan): Promise<Entitlement> {
  // Play treats the two products as independent subscriptions and would bill for both.
  const currentEntitlement = deriveSettledEntitlement(await queryPurchases(nativeModule));
  if (hasPremium(currentEntitlement)) return currentEntitlement;

  const entitlement = deriveSettledEntitlement(await runPurchaseFlow(nativeModule, plan));
  if (!hasPremium(entitlement)) {
    throw new BillingError('refused', `The purchase flow for plan ${plan} returned no purchase`);
  }
  return entitlement;
}

async function restorePurchases(nativeModule: StoreBillingModule): Promise<Entitlement> {
  if (Platform.OS === 'ios') await nativeModule.syncPurchases();
  return deriveSettledEntitlement(await queryPurchases(nativeModule));
}

async function openSubscriptionManagement(nativeModule: StoreBillingModule): Promise<void> {
  await Linking.openURL(await getManagementUrl(nativeModule));
}

async function getManagementUrl(nativeModule: StoreBillingModule): Promise<string> {
  if (Platform.OS === 'ios') return APP_STORE_SUBSCRIPTIONS_URL;
  // A failed query must not prevent a cancellation, so it falls back to the full list.
  const purchases = await nativeModule.getPurchases().catch(() => []);
  const purchase = findPremiumPurchase(purchases, 'purchased');
  return purchase
    ? `${PLAY_SUBSCRIPTIONS_URL}?sku=${purchase.productId}&package=${ANDROID_PACKAGE}`
    : PLAY_SUBSCRIPTIONS_URL;
}

/** Like `deriveEntitlement`, but throws `pending` when the only purchase awaits approval. */
function deriveSettledEntitlement(purchases: StorePurchase[]): Entitlement {
  const entitlement = deriveEntitlement(purchases, new Date());
  const pendingPurchase = findPremiumPurchase(purchases, 'pending');
  if (pendingPurchase && !hasPremium(entitlement)) {
    throw new BillingError(
      'pending',
      `The purchase of productId ${pendingPurchase.productId} is pending`,
    );
  }
  return entitlement;
}

async function queryPurchases(nativeModule: StoreBillingModule): Promise<StorePurchase[]> {
  const purchases = await nativeModule.getPurchases();
  startAcknowledgement(nativeModule, purchases);
  return purchases;
}

async function runPurchaseFlow(
  nativeModule: StoreBillingModule,
  plan: Plan,
): Promise<StorePurchase[]> {
  const storeOffers = await nativeModule.getOffers([PRODUCT_IDS[plan]]);
  const { productId, offerToken } = selectStoreOffer(storeOffers, plan);
  try {
    const purchases = await nativeModule.purchaseProduct(productId, offerToken);
    startAcknowledgement(nativeModule, purchases);
    return purchases;
  } catch (error) {
    // The earlier query read Play's purchase cache, which may have been stale.
    if (isAlreadyOwnedError(error)) return queryPurchases(nativeModule);
    throw convertToBillingError(error, 'refused');
  }
}

/**
 * Play refunds a purchase that is not acknowledged in 3 days, and StoreKit redelivers unfinished
 * transactions. A slow or failed request must not withhold premium; the next query repeats it.
 */
function startAcknowledgement(nativeModule: StoreBillingModule, purchases: StorePurchase[]): void {
  const requests =
    Platform.OS === 'ios'
      ? [nativeModule.finishTransactions()]
      : purchases
          .filter((purchase) => purchase.state === 'purchased' && !purchase.isAcknowledged)
          .map((purchase) => nativeModule.acknowledgePurchase(purchase.id));
  void Promise.allSettled(requests);
}
