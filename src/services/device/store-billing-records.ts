import { createFreeEntitlement, type Entitlement, type Plan } from '@/domain/entitlement';
import { BillingError } from '@/services/billing';
import type { IntroPhase, StoreOffer, StorePurchase } from '../../../modules/store-billing';

export const PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'nutshelf.premium.monthly',
  yearly: 'nutshelf.premium.yearly',
};

const TRIAL_DURATION_DAYS = 14;
const DAYS_BY_PERIOD: Record<string, number> = { P7D: 7, P1W: 7, P14D: 14, P2W: 14 };

function isTrialPhase({ price, period, periodCount }: IntroPhase): boolean {
  return price === 0 && (DAYS_BY_PERIOD[period] ?? 0) * periodCount === TRIAL_DURATION_DAYS;
}

/** True when the user gets exactly what the Paywall states: two free weeks, then the full price. */
export function hasEligibleTrial({ isIntroEligible, introPhases }: StoreOffer): boolean {
  return isIntroEligible && introPhases.length === 1 && introPhases.every(isTrialPhase);
}

/** Selects the offer that is both displayed and purchased: the trial, otherwise the base plan. */
export function selectStoreOffer(storeOffers: StoreOffer[], plan: Plan): StoreOffer {
  const productId = PRODUCT_IDS[plan];
  const planOffers = storeOffers.filter((offer) => offer.productId === productId);
  const selectedOffer =
    planOffers.find(hasEligibleTrial) ??
    planOffers.find((offer) => offer.introPhases.length === 0) ??
    // StoreKit's single offer lists its intro phase even when the user is ineligible.
    planOffers[0];
  if (!selectedOffer) {
    throw new BillingError('storeUnavailable', `The store has no offer for productId ${productId}`);
  }
  return selectedOffer;
}

export function findPremiumPurchase(
  purchases: StorePurchase[],
  state: StorePurchase['state'],
): StorePurchase | undefined {
  const productIds = Object.values(PRODUCT_IDS);
  return purchases.find(
    (purchase) => purchase.state === state && productIds.includes(purchase.productId),
  );
}

/** A listed purchase entitles the user even after `expiresAtMs`: that is the grace period. */
export function deriveEntitlement(purchases: StorePurchase[], now: Date): Entitlement {
  const purchase = findPremiumPurchase(purchases, 'purchased');
  if (purchase) {
    const { productId, isTrial, expiresAtMs } = purchase;
    return {
      status: isTrial ? 'trial' : 'active',
      plan: productId === PRODUCT_IDS.yearly ? 'yearly' : 'monthly',
      expiresAt: expiresAtMs === undefined ? null : new Date(expiresAtMs).toISOString(),
      lastVerifiedAt: now.toISOString(),
    };
  }

  // An unverified purchase proves neither that a subscription exists nor that it has ended.
  const unverifiedPurchase = findPremiumPurchase(purchases, 'unverified');
  if (unverifiedPurchase) {
    throw new BillingError(
      'storeUnavailable',
      `The purchase of productId ${unverifiedPurchase.productId} is unverified`,
    );
  }
  return createFreeEntitlement(now);
}
