import { MONTHS_PER_YEAR } from '@/domain/calendar-date';
import { type Entitlement, hasPremium, type Plan } from '@/domain/entitlement';
import type { Offer } from '@/services/billing';
import type { BillingFailure, OffersResult } from '@/store/billing-actions';

interface PaywallInput {
  entitlement: Entitlement;
  /** `null` while the prices load. */
  offersResult: OffersResult | null;
  selectedPlan: Plan;
  isOnline: boolean;
  /** The failure of the user's last purchase or restore. */
  lastFailure: BillingFailure | null;
}

export type PaywallState = { failure: BillingFailure | null } & (
  | { kind: 'subscribed' | 'loading' | 'unavailable' }
  | { kind: 'offer'; offers: Offer[]; selectedOffer: Offer }
);

export function getPaywallState({
  entitlement,
  offersResult,
  selectedPlan,
  isOnline,
  lastFailure,
}: PaywallInput): PaywallState {
  if (hasPremium(entitlement)) return { kind: 'subscribed', failure: null };
  if (!isOnline) return { kind: 'unavailable', failure: 'network' };
  if (offersResult === null) return { kind: 'loading', failure: lastFailure };
  if (!offersResult.ok) {
    return { kind: 'unavailable', failure: lastFailure ?? offersResult.errorCode };
  }

  const { offers } = offersResult;
  const selectedOffer = offers.find((offer) => offer.plan === selectedPlan);
  if (!selectedOffer) return { kind: 'unavailable', failure: 'storeUnavailable' };
  return { kind: 'offer', offers, selectedOffer, failure: lastFailure };
}

/** The yearly plan's saving over 12 monthly payments, rounded down so that it is never overstated. */
export function computeSavingPercent(offers: readonly Offer[]): number {
  const monthlyPrice = offers.find((offer) => offer.plan === 'monthly')?.price;
  const yearlyPrice = offers.find((offer) => offer.plan === 'yearly')?.price;
  if (!monthlyPrice || !yearlyPrice) return 0;
  const basisPoints = Math.round((1 - yearlyPrice / (monthlyPrice * MONTHS_PER_YEAR)) * 10_000);
  return Math.max(0, Math.floor(basisPoints / 100));
}
