import { addCalendarDays, type CalendarDate } from './calendar-date';
import { groupByKey, memoizeByIdentity } from './collections';
import type { Category, Item } from './item';
import { compareExpiries, type Expiry, getEarliestExpiry, isExpired, sumQuantities } from './lots';
import {
  buildSearchText,
  compareStrings,
  createSearchMatcher,
  normalizeForComparison,
} from './text';

export const EXPIRY_WARNING_DAYS = 30;

export type Urgency = 'expired' | 'expiring' | 'later';

export interface StockFilter {
  category: Category | null;
  location: string | null;
  query: string;
}

export interface StockSection {
  urgency: Urgency;
  items: Item[];
}

export const EMPTY_STOCK_FILTER: StockFilter = { category: null, location: null, query: '' };

const getSearchText = memoizeByIdentity((item: Item) =>
  buildSearchText(item.name, item.note, item.location),
);

export function isUsedUp(item: Item): boolean {
  return sumQuantities(item.lots) === 0;
}

/** Does the date arithmetic once, so that each classification is a string comparison. */
export function createUrgencyClassifier(today: CalendarDate): (expiry: Expiry) => Urgency {
  const lastWarningDate = addCalendarDays(today, EXPIRY_WARNING_DAYS);
  return (expiry) => {
    if (isExpired(expiry, today)) return 'expired';
    return compareExpiries(expiry, lastWarningDate) <= 0 ? 'expiring' : 'later';
  };
}

/** Orders by expiry, then name, then id. */
export function sortItems(items: readonly Item[]): Item[] {
  return [...groupByKey(items, (item) => getEarliestExpiry(item.lots))]
    .sort((left, right) => compareExpiries(left[0], right[0]))
    .flatMap((group) => group[1].sort(compareByNameAndId));
}

/** Normalizes the search text of `items` in advance of the first query. */
export function warmSearchCache(items: readonly Item[]): void {
  items.forEach(getSearchText);
}

export function filterItems(items: readonly Item[], filter: StockFilter): Item[] {
  const matchesQuery = createSearchMatcher(filter.query);
  const locationKey = filter.location === null ? null : normalizeForComparison(filter.location);
  return items.filter(
    (item) =>
      (filter.category === null || item.category === filter.category) &&
      (locationKey === null || normalizeForComparison(item.location) === locationKey) &&
      (filter.query === '' || matchesQuery(getSearchText(item))),
  );
}

/** Splits the result of `sortItems` into its non-empty sections. */
export function buildStockSections(
  sortedItems: readonly Item[],
  today: CalendarDate,
): StockSection[] {
  const getUrgency = createUrgencyClassifier(today);
  const groups = groupByKey(sortedItems, (item) => getUrgency(getEarliestExpiry(item.lots)));
  return [...groups].map(([urgency, items]) => ({ urgency, items }));
}

export function compareByNameAndId(
  left: Pick<Item, 'name' | 'id'>,
  right: Pick<Item, 'name' | 'id'>,
): number {
  return (
    compareStrings(left.name.toLowerCase(), right.name.toLowerCase()) ||
    compareStrings(left.id, right.id)
  );
}
