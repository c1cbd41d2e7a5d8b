import type { CalendarDate } from './calendar-date';
import type { Item } from './item';
import { getEarliestExpiry, isExpired } from './lots';
import { createUrgencyClassifier, isUsedUp } from './stock-list';

interface NextExpiry {
  item: Item;
  expiry: CalendarDate;
}

export type StockAdvice =
  | ({ kind: 'useNext' | 'allInDate' } & NextExpiry)
  | { kind: 'expired'; items: Item[] }
  | { kind: 'nothingExpires' | 'allUsedUp' };

/** Chooses the one next step that the Stock tab suggests. */
export function getStockAdvice(sortedItems: readonly Item[], today: CalendarDate): StockAdvice {
  const stockedItems = sortedItems.filter((item) => !isUsedUp(item));
  if (stockedItems.length === 0) return { kind: 'allUsedUp' };

  const nextExpiry = findNextExpiry(stockedItems, today);
  const getUrgency = createUrgencyClassifier(today);
  if (nextExpiry && getUrgency(nextExpiry.expiry) === 'expiring') {
    return { kind: 'useNext', ...nextExpiry };
  }

  const items = stockedItems.filter((item) => isExpired(getEarliestExpiry(item.lots), today));
  if (items.length > 0) return { kind: 'expired', items };
  return nextExpiry ? { kind: 'allInDate', ...nextExpiry } : { kind: 'nothingExpires' };
}

function findNextExpiry(items: readonly Item[], today: CalendarDate): NextExpiry | null {
  let nextExpiry: NextExpiry | null = null;
  for (const item of items) {
    const expiry = item.lots.find((lot) => !isExpired(lot.expiry, today))?.expiry;
    if (expiry && (!nextExpiry || expiry < nextExpiry.expiry)) nextExpiry = { item, expiry };
  }
  return nextExpiry;
}
