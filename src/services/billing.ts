import type { Entitlement, Plan } from '@/domain/entitlement';

export interface Offer {
  plan: Plan;
  /** The recurring price as the store formats it. */
  localizedPrice: string;
  /** The recurring price in units of the store's currency. */
  price: number;
  isTrialEligible: boolean;
}

/** Every method rejects with a `BillingError`. No current subscription is status `free`. */
export interface BillingService {
  getStatus: () => Promise<Entitlement>;
  getOffers: () => Promise<Offer[]>;
  purchase: (plan: Plan) => Promise<Entitlement>;
  restore: () => Promise<Entitlement>;
  openSubscriptionManagement: () => Promise<void>;
}

export type BillingErrorCode = 'network' | 'storeUnavailable' | 'cancelled' | 'refused' | 'pending';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export class NetworkError extends BillingError {
  constructor(message: string) {
    super('network', message);
  }
}
