import { toCalendarDate } from './calendar-date';
import { type Item, type ItemFields, serializeItemFields } from './item';
import {
  type Expiry,
  getExpiredLots,
  getUnexpiredLots,
  normalizeLots,
  sumQuantities,
  takeUnits,
} from './lots';
import { findOpenEntry, reconcileRestockEntries } from './restock';
import type { ChangeContext, Stockpile } from './stockpile';

const MAX_DELETED_ITEM_IDS = 500;

export interface Purchase {
  totalQuantity: number;
  expiry: Expiry;
  /** Whether the unexpired units keep their dates, so that only the added units get `expiry`. */
  shouldKeepOlderLots: boolean;
}

/** Returns the fields that an item gets when it first appears on this device. */
export function createLocalItemFields({
  now,
  deviceId,
}: ChangeContext): Pick<Item, 'aliasIds' | 'dismissedExpiry' | 'originDevice' | 'createdAt'> {
  return {
    aliasIds: [],
    dismissedExpiry: null,
    originDevice: deviceId,
    createdAt: now.toISOString(),
  };
}

export function addItem(
  stockpile: Stockpile,
  fields: ItemFields,
  context: ChangeContext,
): Stockpile {
  const item: Item = {
    ...fields,
    id: context.createId(),
    ...createLocalItemFields(context),
    updatedAt: context.now.toISOString(),
  };
  return reconcileRestockEntries({ ...stockpile, items: [...stockpile.items, item] }, context);
}

export function editItem(
  stockpile: Stockpile,
  { itemId, fields }: { itemId: string; fields: ItemFields },
  context: ChangeContext,
): Stockpile {
  const item = getItem(stockpile, itemId);
  // A new updatedAt on unchanged fields would override a change made on another device.
  if (serializeItemFields(fields) === serializeItemFields(item)) return stockpile;

  const addedQuantity = Math.max(0, sumQuantities(fields.lots) - sumQuantities(item.lots));
  const usedQuantity = Math.max(0, getUsedQuantity(stockpile, itemId) - addedQuantity);
  return updateItem(stockpile, { ...item, ...fields }, usedQuantity, context);
}

export function deleteItem(
  stockpile: Stockpile,
  itemId: string,
  context: ChangeContext,
): Stockpile {
  const { aliasIds } = getItem(stockpile, itemId);
  const items = stockpile.items.filter((item) => item.id !== itemId);
  const allDeletedIds = new Set([...stockpile.deletedItemIds, ...aliasIds, itemId]);
  const deletedItemIds = [...allDeletedIds].slice(-MAX_DELETED_ITEM_IDS);
  return reconcileRestockEntries({ ...stockpile, items, deletedItemIds }, context);
}

export function recordUsage(
  stockpile: Stockpile,
  { itemId, quantity }: { itemId: string; quantity: number },
  context: ChangeContext,
): Stockpile {
  const item = getItem(stockpile, itemId);
  const availableQuantity = sumQuantities(item.lots);
  if (!Number.isInteger(quantity) || quantity < 1 || quantity > availableQuantity) {
    throw new RangeError(
      `quantity must be an integer between 1 and ${availableQuantity}, received ${quantity}`,
    );
  }
  const lots = takeUnits(item.lots, quantity).remainingLots;
  const usedQuantity = getUsedQuantity(stockpile, itemId) + quantity;
  return updateItem(stockpile, { ...item, lots }, usedQuantity, context);
}

export function recordPurchase(
  stockpile: Stockpile,
  { itemId, totalQuantity, expiry, shouldKeepOlderLots }: Purchase & { itemId: string },
  context: ChangeContext,
): Stockpile {
  const item = getItem(stockpile, itemId);
  const olderLots = getUnexpiredLots(item.lots, toCalendarDate(context.now));
  const keptLots = shouldKeepOlderLots && totalQuantity > sumQuantities(olderLots) ? olderLots : [];
  const newLot = { quantity: totalQuantity - sumQuantities(keptLots), expiry };
  return updateItem(
    stockpile,
    { ...item, lots: normalizeLots([...keptLots, newLot]), dismissedExpiry: null },
    0,
    context,
  );
}

export function dismissRestockEntry(
  stockpile: Stockpile,
  itemId: string,
  context: ChangeContext,
): Stockpile {
  const openEntry = findOpenEntry(stockpile, itemId);
  if (!openEntry) return stockpile;

  const item = getItem(stockpile, itemId);
  const items = replaceItem(stockpile.items, {
    ...item,
    dismissedExpiry: getExpiredLots(item.lots, toCalendarDate(context.now)).at(-1)?.expiry ?? null,
    // 1 ms propagates the dismissal to another device without overriding a purchase made there.
    updatedAt: openEntry.usedQuantity > 0 ? addOneMillisecond(item.updatedAt) : item.updatedAt,
  });
  const restockEntries = stockpile.restockEntries.filter((entry) => entry.itemId !== itemId);
  restockEntries.push({ ...openEntry, state: 'dismissed' });
  return reconcileRestockEntries({ ...stockpile, items, restockEntries }, context);
}

/** Stores `item` with a later `updatedAt`, also when the device clock has moved backward. */
function updateItem(
  stockpile: Stockpile,
  item: Item,
  usedQuantity: number,
  context: ChangeContext,
): Stockpile {
  const timestamp = context.now.toISOString();
  const updatedAt = timestamp > item.updatedAt ? timestamp : addOneMillisecond(item.updatedAt);
  const items = replaceItem(stockpile.items, { ...item, updatedAt });
  const usedQuantities = new Map([[item.id, usedQuantity]]);
  return reconcileRestockEntries({ ...stockpile, items }, context, usedQuantities);
}

function getItem(stockpile: Stockpile, itemId: string): Item {
  const item = stockpile.items.find(({ id }) => id === itemId);
  if (!item) throw new Error(`itemId "${itemId}" is not in the stockpile`);
  return item;
}

function getUsedQuantity(stockpile: Stockpile, itemId: string): number {
  return findOpenEntry(stockpile, itemId)?.usedQuantity ?? 0;
}

function replaceItem(items: readonly Item[], replacement: Item): Item[] {
  return items.map((item) => (item.id === replacement.id ? replacement : item));
}

function addOneMillisecond(timestamp: string): string {
  return new Date(Date.parse(timestamp) + 1).toISOString();
}
