import { type CalendarDate, toCalendarDate } from './calendar-date';
import type { Item } from './item';
import { compareExpiries, getExpiredLots, type Lot, sumQuantities } from './lots';
import type { ChangeContext, RestockEntry, Stockpile } from './stockpile';

export interface RestockListRow {
  entry: RestockEntry;
  item: Item;
}

export function indexOpenEntries(entries: readonly RestockEntry[]): Map<string, RestockEntry> {
  return indexByItemId(entries.filter((entry) => entry.state === 'open'));
}

export function findOpenEntry(stockpile: Stockpile, itemId: string): RestockEntry | undefined {
  return stockpile.restockEntries.find(
    (entry) => entry.itemId === itemId && entry.state === 'open',
  );
}

/** Returns the open entries with their items, expired entries first. */
export function buildRestockList({ items, restockEntries }: Stockpile): RestockListRow[] {
  const openEntries = indexOpenEntries(restockEntries);
  const rows = items.flatMap((item) => {
    const entry = openEntries.get(item.id);
    return entry ? [{ entry, item }] : [];
  });
  return [
    ...rows.filter((row) => row.entry.reason === 'expired'),
    ...rows.filter((row) => row.entry.reason === 'used'),
  ];
}

/** Counts the units of `item` that have expired and were not dismissed. */
export function countUnitsToReplace(item: Item, today: CalendarDate): number {
  return sumQuantities(getExpiredLots(item.lots, today).filter((lot) => !isDismissed(lot, item)));
}

/**
 * Derives each item's open entry from its used and expired units, and keeps the latest closed
 * entry of each item. `usedQuantities` replaces the `usedQuantity` of the item ids that it lists.
 */
export function reconcileRestockEntries(
  stockpile: Stockpile,
  context: ChangeContext,
  usedQuantities: ReadonlyMap<string, number> = new Map(),
): Stockpile {
  const today = toCalendarDate(context.now);
  const items = stockpile.items.map(lowerDismissedExpiry);
  const openEntries = indexOpenEntries(stockpile.restockEntries);
  const closedEntries = indexByItemId(
    stockpile.restockEntries.filter((entry) => entry.state !== 'open'),
  );

  const restockEntries: RestockEntry[] = [];
  for (const item of items) {
    const openEntry = openEntries.get(item.id);
    const usedQuantity = usedQuantities.get(item.id) ?? openEntry?.usedQuantity ?? 0;
    const expiredQuantity = countUnitsToReplace(item, today);
    const quantityToBuy = usedQuantity + expiredQuantity;

    const closedEntry = closedEntries.get(item.id);
    if (openEntry && quantityToBuy === 0) restockEntries.push({ ...openEntry, state: 'done' });
    else if (closedEntry) restockEntries.push(closedEntry);

    if (quantityToBuy > 0) {
      restockEntries.push({
        id: openEntry?.id ?? context.createId(),
        itemId: item.id,
        reason: expiredQuantity > 0 ? 'expired' : 'used',
        quantityToBuy,
        usedQuantity,
        createdAt: openEntry?.createdAt ?? context.now.toISOString(),
        state: 'open',
      });
    }
  }
  return { ...stockpile, items, restockEntries };
}

/** Of several entries of one item, the last in `entries` is kept. */
function indexByItemId(entries: readonly RestockEntry[]): Map<string, RestockEntry> {
  return new Map(entries.map((entry) => [entry.itemId, entry]));
}

function isDismissed(lot: Lot, { dismissedExpiry }: Item): boolean {
  return dismissedExpiry !== null && compareExpiries(lot.expiry, dismissedExpiry) <= 0;
}

/** A dismissal ends with its lots, so that units added later with that date get an entry. */
function lowerDismissedExpiry(item: Item): Item {
  if (item.dismissedExpiry === null) return item;
  const dismissedLots = item.lots.filter((lot) => lot.quantity > 0 && isDismissed(lot, item));
  const dismissedExpiry = dismissedLots.at(-1)?.expiry ?? null;
  return dismissedExpiry === item.dismissedExpiry ? item : { ...item, dismissedExpiry };
}
