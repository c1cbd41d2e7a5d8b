import type { StoredState } from '@/domain/stored-state';
import type { Services, Unsubscribe } from '@/services/services';
import type { Localization } from '@/shared/i18n/localization';
import { type Actions, createActions } from '@/store/actions';
import { type AppStore, createAppStore } from '@/store/app-store';
import { startEntitlementSync } from '@/store/entitlement-sync';
import { startNoticeLifecycle } from '@/store/notice-lifecycle';
import { startPersistence, startRecoveryCopies } from '@/store/persistence';
import { startReminderSync } from '@/store/reminder-sync';
import { startClockRefresh } from './clock-refresh';

/** The app without its screens. */
export interface AppRuntime {
  store: AppStore;
  actions: Actions;
  startSubscribers: () => Unsubscribe;
}

export function createAppRuntime(
  services: Services,
  storedState: StoredState,
  localization: Localization,
): AppRuntime {
  const store = createAppStore(storedState, localization, services.getNow());
  const actions = createActions(store, services);

  function startSubscribers(): Unsubscribe {
    const unsubscribers = [
      startPersistence(store, services),
      startRecoveryCopies(store, services),
      startReminderSync(store, services),
      startEntitlementSync(store, actions, services),
      startNoticeLifecycle(store, services),
      // Starts last, because its first refresh triggers the reminder and entitlement syncs.
      startClockRefresh(services, actions.refreshClock),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { store, actions, startSubscribers };
}
