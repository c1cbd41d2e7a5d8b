import type { CalendarDate } from './calendar-date';
import { type Item, serializeItemFields } from './item';
import { matchItems, sortById } from './merge-matching';
import { countUnitsToReplace, indexOpenEntries, reconcileRestockEntries } from './restock';
import { type SharedItem, type SharePayload, toSharedItem } from './share-payload';
import type { ChangeContext, RestockEntry, Stockpile } from './stockpile';
import { createLocalItemFields } from './stockpile-changes';
import { compareStrings } from './text';

interface NewRow {
  kind: 'new';
  incoming: SharedItem;
  wasDeleted: boolean;
}

export interface MatchedRow {
  kind: 'changed' | 'unchanged';
  incoming: SharedItem;
  local: SharedItem;
  isIncomingWinner: boolean;
  closesRestockEntry: boolean;
}

export type MergeRow = NewRow | MatchedRow;

export interface MergePlan {
  /** The stockpile that `rows` were computed against. */
  stockpile: Stockpile;
  /** One row for each incoming item, in id order. */
  rows: readonly MergeRow[];
}

export interface MergeSelection {
  mergePlan: MergePlan;
  /** Incoming ids of the rows that the user unchecked. */
  excludedIds: ReadonlySet<string>;
}

export function buildMergePlan(
  stockpile: Stockpile,
  payload: SharePayload,
  today: CalendarDate,
): MergePlan {
  const incomingItems = sortById(payload.items.map(toSharedItem));
  const matches = matchItems(stockpile.items, incomingItems);
  const openEntries = indexOpenEntries(stockpile.restockEntries);
  const deletedItemIds = new Set(stockpile.deletedItemIds);

  const rows = incomingItems.map((incoming): MergeRow => {
    const item = matches.get(incoming.id);
    return item
      ? buildMatchedRow(item, openEntries.get(item.id), incoming, today)
      : { kind: 'new', incoming, wasDeleted: deletedItemIds.has(incoming.id) };
  });
  return { stockpile, rows };
}

export function countSelectedRows(
  { mergePlan, excludedIds }: MergeSelection,
  kind: MergeRow['kind'],
): number {
  return mergePlan.rows.filter((row) => row.kind === kind && !excludedIds.has(row.incoming.id))
    .length;
}

export function applyMergePlan(
  { mergePlan: { stockpile, rows }, excludedIds }: MergeSelection,
  context: ChangeContext,
): Stockpile {
  // The keys are the ids before the import, so a replaced item keeps its position.
  const items = new Map(stockpile.items.map((item) => [item.id, item]));
  const usedQuantities = new Map<string, number>();

  for (const row of rows) {
    const { id, usedQuantity, ...fields } = row.incoming;
    const isSelected = !excludedIds.has(id);
    if (row.kind === 'new') {
      if (!isSelected) continue;
      items.set(id, { ...fields, id, ...createLocalItemFields(context) });
      usedQuantities.set(id, usedQuantity);
      continue;
    }

    const localItem = items.get(row.local.id);
    if (!localItem) throw new Error(`mergePlan refers to the missing item id "${row.local.id}"`);
    const item = adoptIncomingId(localItem, id);
    const shouldUpdate = isSelected && row.isIncomingWinner;
    items.set(localItem.id, shouldUpdate ? { ...item, ...fields } : item);
    if (shouldUpdate) usedQuantities.set(item.id, usedQuantity);
  }

  const mergedStockpile = {
    items: [...items.values()],
    restockEntries: stockpile.restockEntries.map((entry) => ({
      ...entry,
      itemId: items.get(entry.itemId)?.id ?? entry.itemId,
    })),
    deletedItemIds: stockpile.deletedItemIds.filter((id) => !items.has(id)),
  };
  return reconcileRestockEntries(mergedStockpile, context, usedQuantities);
}

function buildMatchedRow(
  item: Item,
  openEntry: RestockEntry | undefined,
  incoming: SharedItem,
  today: CalendarDate,
): MatchedRow {
  const local = { ...item, usedQuantity: openEntry?.usedQuantity ?? 0 };
  const contentOrder = compareStrings(serializeContent(incoming), serializeContent(local));
  // The content breaks a tie in updatedAt, so that both devices choose the same winner.
  const isIncomingWinner =
    (compareStrings(incoming.updatedAt, local.updatedAt) || contentOrder) > 0;
  const isChanged = isIncomingWinner && contentOrder !== 0;
  const closesRestockEntry =
    isChanged &&
    openEntry !== undefined &&
    incoming.usedQuantity + countUnitsToReplace({ ...item, lots: incoming.lots }, today) === 0;
  const kind = isChanged ? 'changed' : 'unchanged';
  return { kind, incoming, local, isIncomingWinner, closesRestockEntry };
}

function serializeContent(item: SharedItem): string {
  return `${serializeItemFields(item)}${item.usedQuantity}`;
}

/** After a match by key both devices need one id, or the next restock creates a duplicate. */
function adoptIncomingId(item: Item, incomingId: string): Item {
  if (item.id === incomingId || item.aliasIds.includes(incomingId)) return item;
  return { ...item, id: incomingId, aliasIds: [...item.aliasIds, item.id] };
}
