import { toCalendarDate } from '@/domain/calendar-date';
import type { Household } from '@/domain/household';
import { reconcileRestockEntries } from '@/domain/restock';
import type { Services } from '@/services/services';
import type { Localization } from '@/shared/i18n/localization';
import { type AppStore, commitChanges, createChangeContext, showNotice } from './app-store';
import { type BillingActions, createBillingActions } from './billing-actions';
import { createPermissionActions, type PermissionActions } from './permission-actions';
import { createStockpileActions, type StockpileActions } from './stockpile-actions';

export interface Actions extends StockpileActions, PermissionActions, BillingActions {
  /** Reads the clock, and updates `today` and the restock entries. */
  refreshClock: () => void;
  updateHousehold: (changes: Partial<Household>) => void;
  setStockCheckEnabled: (isStockCheckEnabled: boolean) => void;
  setLocalization: (localization: Localization) => void;
  showNotice: (message: string) => void;
  clearNotice: () => void;
}

export function createActions(store: AppStore, services: Services): Actions {
  return {
    ...createStockpileActions(store, services),
    ...createPermissionActions(store, services),
    ...createBillingActions(store, services),

    refreshClock() {
      const context = createChangeContext(store, services);
      const stockpile = reconcileRestockEntries(store.getState().stored.stockpile, context);
      commitChanges(store, { stockpile });
      store.setState({ refreshedAt: context.now, today: toCalendarDate(context.now) });
    },

    updateHousehold(changes) {
      commitChanges(store, { household: { ...store.getState().stored.household, ...changes } });
    },

    setStockCheckEnabled(isStockCheckEnabled) {
      commitChanges(store, { isStockCheckEnabled });
    },

    setLocalization: (localization) => store.setState({ localization }),
    showNotice: (message) => showNotice(store, message),
    clearNotice: () => store.setState({ notice: null }),
  };
}
