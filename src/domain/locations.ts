import { groupByKey } from './collections';
import type { Item } from './item';
import { compareStrings, normalizeForComparison } from './text';

export interface LocationGroup {
  /** The first spelling in use. Empty for the items without a location. */
  location: string;
  items: Item[];
}

/** Groups `items` by location, ignoring case, width and spacing. Unlocated items come last. */
export function groupItemsByLocation(items: readonly Item[]): LocationGroup[] {
  return [...groupByKey(items, (item) => normalizeForComparison(item.location))]
    .sort(
      ([left], [right]) =>
        Number(left === '') - Number(right === '') || compareStrings(left, right),
    )
    .map(([, group]) => ({ location: group[0]?.location.trim() ?? '', items: group }));
}

export function listLocations(items: readonly Item[]): string[] {
  return groupItemsByLocation(items)
    .map((group) => group.location)
    .filter((location) => location !== '');
}
