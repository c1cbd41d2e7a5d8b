import { createFreeEntitlement, type Entitlement, hasPremium } from '@/domain/entitlement';
import { BillingError, type BillingService, NetworkError } from '@/services/billing';
import { addDays } from 'date-fns/addDays';
import { type FakeSettingsStore, getFakeNow } from './fake-settings';
import { simulateFault } from './fault-modes';

const PERIOD_DAYS = { trial: 14, monthly: 30, yearly: 365 };

export function createFakeBilling(
  settings: FakeSettingsStore,
  storedEntitlement?: Entitlement,
): BillingService {
  let subscription = storedEntitlement && hasPremium(storedEntitlement) ? storedEntitlement : null;

  async function connectToStore(): Promise<void> {
    const { billingMode } = settings.getState();
    const message = `billingMode is "${billingMode}"`;
    if (billingMode === 'unreachable') throw new NetworkError(message);
    if (billingMode === 'unavailable') throw new BillingError('storeUnavailable', message);
    if (!settings.getState().isOnline) throw new NetworkError('isOnline is false');
    if (billingMode === 'slow' || billingMode === 'hanging') await simulateFault(billingMode);
    if (billingMode === 'expired') subscription = null;
  }

  async function getStatus(): Promise<Entitlement> {
    await connectToStore();
    const now = getFakeNow(settings);
    return subscription
      ? { ...subscription, lastVerifiedAt: now.toISOString() }
      : createFreeEntitlement(now);
  }

  return {
    getStatus,
    restore: getStatus,
    openSubscriptionManagement: connectToStore,

    async getOffers() {
      await connectToStore();
      const { isTrialEligible } = settings.getState();
      return [
        { plan: 'monthly', localizedPrice: '$1.99', price: 1.99, isTrialEligible },
        { plan: 'yearly', localizedPrice: '$15.99', price: 15.99, isTrialEligible },
      ];
    },

    async purchase(plan) {
      await connectToStore();
      const { billingMode, isTrialEligible } = settings.getState();
      if (billingMode === 'cancelled' || billingMode === 'refused' || billingMode === 'pending') {
        throw new BillingError(billingMode, `billingMode is "${billingMode}"`);
      }
      const now = getFakeNow(settings);
      subscription = {
        status: isTrialEligible ? 'trial' : 'active',
        plan,
        expiresAt: addDays(now, PERIOD_DAYS[isTrialEligible ? 'trial' : plan]).toISOString(),
        lastVerifiedAt: now.toISOString(),
      };
      settings.setState({ isTrialEligible: false });
      return subscription;
    },
  };
}
