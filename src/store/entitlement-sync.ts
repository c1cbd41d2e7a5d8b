import { millisecondsInDay } from 'date-fns/constants';
import type { Services, Unsubscribe } from '@/services/services';
import type { Actions } from './actions';
import type { AppStore } from './app-store';

/** Queries the subscription status at each clock refresh, and when `expiresAt` passes. */
export function startEntitlementSync(
  store: AppStore,
  actions: Actions,
  services: Services,
): Unsubscribe {
  let timerId: ReturnType<typeof setTimeout> | undefined;

  function scheduleExpiryQuery(expiresAt: string | null): void {
    clearTimeout(timerId);
    if (expiresAt === null) return;
    const delayMs = Date.parse(expiresAt) - services.getNow().getTime();
    // A later expiry is scheduled by a later midnight refresh; setTimeout overflows at 25 days.
    if (delayMs > 0 && delayMs <= 2 * millisecondsInDay) {
      timerId = setTimeout(() => void actions.refreshEntitlement(), delayMs);
    }
  }

  const unsubscribe = store.subscribe(({ stored, refreshedAt }, previousState) => {
    const isRefresh = refreshedAt !== previousState.refreshedAt;
    if (isRefresh) void actions.refreshEntitlement();
    if (isRefresh || stored.entitlement !== previousState.stored.entitlement) {
      scheduleExpiryQuery(stored.entitlement.expiresAt);
    }
  });

  return () => {
    clearTimeout(timerId);
    unsubscribe();
  };
}
