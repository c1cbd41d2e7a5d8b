import { canAddItems } from '@/domain/entitlement';
import type { Item, ItemFields } from '@/domain/item';
import { applyMergePlan, countSelectedRows, type MergeSelection } from '@/domain/merge-plan';
import { reconcileRestockEntries } from '@/domain/restock';
import type { ChangeContext, Stockpile } from '@/domain/stockpile';
import * as changes from '@/domain/stockpile-changes';
import type { Services } from '@/services/services';
import type { Localization } from '@/shared/i18n/localization';
import { type AppStore, commitChanges, createChangeContext } from './app-store';

type ChangeResult = 'applied' | 'itemLimitReached' | 'storageFull' | 'outdated';

export interface StockpileActions {
  addItem: (fields: ItemFields) => ChangeResult;
  editItem: (item: Item, fields: ItemFields) => ChangeResult;
  deleteItem: (item: Item) => ChangeResult;
  recordUsage: (item: Item, quantity: number) => ChangeResult;
  recordPurchase: (item: Item, purchase: changes.Purchase) => ChangeResult;
  dismissRestockEntry: (item: Item) => ChangeResult;
  importItems: (selection: MergeSelection) => ChangeResult;
  undoLastChange: () => void;
}

interface ChangeFeedback {
  message: string;
  hasUndo?: boolean;
  hasHaptic?: boolean;
}

export function createStockpileActions(store: AppStore, services: Services): StockpileActions {
  function applyChange(
    change: (stockpile: Stockpile, context: ChangeContext) => Stockpile,
    { message, hasUndo, hasHaptic }: ChangeFeedback,
  ): ChangeResult {
    const previousStockpile = store.getState().stored.stockpile;
    const stockpile = change(previousStockpile, createChangeContext(store, services));
    if (!commitChanges(store, { stockpile })) return 'storageFull';

    const undoStockpile = hasUndo ? previousStockpile : undefined;
    store.setState(({ revision }) => ({ notice: { message, revision, undoStockpile } }));
    if (hasHaptic) services.playSuccessHaptic();
    return 'applied';
  }

  function exceedsItemLimit(addedItemCount: number): boolean {
    const { entitlement, stockpile } = store.getState().stored;
    return !canAddItems(entitlement, stockpile.items.length, addedItemCount);
  }

  function getLocalization(): Localization {
    return store.getState().localization;
  }

  return {
    addItem(fields) {
      if (exceedsItemLimit(1)) return 'itemLimitReached';
      const message = getLocalization().t('notices.added', { name: fields.name });
      return applyChange((stockpile, context) => changes.addItem(stockpile, fields, context), {
        message,
        hasHaptic: true,
      });
    },

    editItem({ id: itemId }, fields) {
      const message = getLocalization().t('notices.saved', { name: fields.name });
      const feedback = { message, hasUndo: true, hasHaptic: true };
      return applyChange(
        (stockpile, context) => changes.editItem(stockpile, { itemId, fields }, context),
        feedback,
      );
    },

    deleteItem({ id, name }) {
      const message = getLocalization().t('notices.deleted', { name });
      return applyChange((stockpile, context) => changes.deleteItem(stockpile, id, context), {
        message,
        hasUndo: true,
      });
    },

    recordUsage({ id: itemId, name, unit }, quantity) {
      const { t, formatters } = getLocalization();
      const message = t('notices.used', {
        name,
        quantity: formatters.formatQuantity(quantity, unit),
      });
      const feedback = { message, hasUndo: true, hasHaptic: true };
      return applyChange(
        (stockpile, context) => changes.recordUsage(stockpile, { itemId, quantity }, context),
        feedback,
      );
    },

    recordPurchase({ id: itemId, name }, purchase) {
      const message = getLocalization().t('notices.bought', { name });
      const feedback = { message, hasUndo: true, hasHaptic: true };
      return applyChange(
        (stockpile, context) => changes.recordPurchase(stockpile, { itemId, ...purchase }, context),
        feedback,
      );
    },

    dismissRestockEntry({ id, name }) {
      const message = getLocalization().t('notices.dismissed', { name });
      return applyChange(
        (stockpile, context) => changes.dismissRestockEntry(stockpile, id, context),
        { message, hasUndo: true },
      );
    },

    importItems(selection) {
      // The second press of a double tap carries the plan that the first one has applied.
      if (selection.mergePlan.stockpile !== store.getState().stored.stockpile) return 'outdated';
      if (exceedsItemLimit(countSelectedRows(selection, 'new'))) return 'itemLimitReached';
      const message = getLocalization().t('notices.imported');
      return applyChange((_stockpile, context) => applyMergePlan(selection, context), {
        message,
        hasUndo: true,
        hasHaptic: true,
      });
    },

    undoLastChange() {
      const undoStockpile = store.getState().notice?.undoStockpile;
      if (!undoStockpile) return;
      const message = getLocalization().t('notices.undone');
      // Reconciles again, because midnight can pass between a change and its Undo.
      applyChange((_stockpile, context) => reconcileRestockEntries(undoStockpile, context), {
        message,
      });
    },
  };
}
