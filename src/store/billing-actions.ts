import { type Entitlement, hasPremium, type Plan, resolveEntitlement } from '@/domain/entitlement';
import { BillingError, type BillingErrorCode, type Offer } from '@/services/billing';
import type { Services } from '@/services/services';
import { applyTimeout, TimeoutError } from '@/shared/timeout';
import { type AppStore, commitChanges } from './app-store';

const QUERY_TIMEOUT_MS = 20_000;

// A purchase or restore includes the time that the user spends in the store's own dialogs.
const TRANSACTION_TIMEOUT_MS = 180_000;

export type BillingFailure = BillingErrorCode | 'nothingToRestore';

export type OffersResult =
  { ok: true; offers: Offer[] } | { ok: false; errorCode: BillingErrorCode };

/** No action rejects. Those that return a `BillingFailure` resolve to `null` on success. */
export interface BillingActions {
  loadOffers: () => Promise<OffersResult>;
  purchasePlan: (plan: Plan) => Promise<BillingFailure | null>;
  restorePurchases: () => Promise<BillingFailure | null>;
  refreshEntitlement: () => Promise<void>;
}

export function createBillingActions(store: AppStore, { billing }: Services): BillingActions {
  function getEntitlement(): Entitlement {
    return store.getState().stored.entitlement;
  }

  function storeEntitlement(reported: Entitlement): void {
    commitChanges(store, { entitlement: resolveEntitlement(getEntitlement(), reported) });
  }

  async function awaitTransaction(
    transaction: Promise<Entitlement>,
    failureWithoutPremium: BillingFailure,
  ): Promise<BillingFailure | null> {
    try {
      // The entitlement is stored even if the store answers after the timeout.
      await applyTimeout(transaction.then(storeEntitlement), TRANSACTION_TIMEOUT_MS);
      return hasPremium(getEntitlement()) ? null : failureWithoutPremium;
    } catch (error) {
      return getErrorCode(error);
    }
  }

  return {
    async loadOffers() {
      try {
        return { ok: true, offers: await applyTimeout(billing.getOffers(), QUERY_TIMEOUT_MS) };
      } catch (error) {
        return { ok: false, errorCode: getErrorCode(error) };
      }
    },

    purchasePlan: (plan) => awaitTransaction(billing.purchase(plan), 'refused'),

    restorePurchases: () => awaitTransaction(billing.restore(), 'nothingToRestore'),

    async refreshEntitlement() {
      const entitlementAtRequest = getEntitlement();
      // A failed query keeps the last known entitlement, so that the app works offline.
      const reported = await billing.getStatus().catch(() => null);
      // A response is stale if a purchase completed while the query was in flight.
      if (reported && getEntitlement() === entitlementAtRequest) storeEntitlement(reported);
    },
  };
}

function getErrorCode(error: unknown): BillingErrorCode {
  if (error instanceof BillingError) return error.code;
  return error instanceof TimeoutError ? 'network' : 'storeUnavailable';
}
