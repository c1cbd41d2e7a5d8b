import { groupByKey } from './collections';
import type { Item, ItemFields } from './item';
import { getEarliestExpiry } from './lots';
import type { SharedItem } from './share-payload';
import { compareStrings, normalizeForComparison } from './text';

/** In one pass, an incoming item matches a local item that has its lookup key. */
interface MatchPass {
  getLocalKeys: (item: Item) => string[];
  getIncomingKey: (item: SharedItem) => string;
}

const MATCH_PASSES: MatchPass[] = [
  { getLocalKeys: (item) => [item.id], getIncomingKey: (item) => item.id },
  { getLocalKeys: (item) => item.aliasIds, getIncomingKey: (item) => item.id },
  {
    getLocalKeys: (item) => [buildKey(item, getLocationKey(item), item.note)],
    getIncomingKey: (item) => buildKey(item, getLocationKey(item), item.note),
  },
  {
    getLocalKeys: (item) => (getLocationKey(item) ? [buildKey(item, getLocationKey(item))] : []),
    getIncomingKey: (item) => buildKey(item, getLocationKey(item)),
  },
  // Items with different non-empty locations never match, so one side must have no location.
  {
    getLocalKeys: (item) =>
      (getLocationKey(item) ? ['any'] : ['any', 'unlocated']).map((tag) => buildKey(item, tag)),
    getIncomingKey: (item) => buildKey(item, getLocationKey(item) ? 'unlocated' : 'any'),
  },
];

/** Pairs items one-to-one. Returns the matched local item for each incoming id that has one. */
export function matchItems(
  localItems: readonly Item[],
  incomingItems: readonly SharedItem[],
): Map<string, Item> {
  const matches = new Map<string, Item>();
  const unmatchedLocalItems = new Set(sortById(localItems));
  const unmatchedIncomingItems = new Set(sortById(incomingItems));

  for (const { getLocalKeys, getIncomingKey } of MATCH_PASSES) {
    const candidates = [...unmatchedLocalItems].flatMap((item) =>
      getLocalKeys(item).map((key) => ({ key, item })),
    );
    const candidatesByKey = groupByKey(candidates, ({ key }) => key);

    for (const incomingItem of unmatchedIncomingItems) {
      const match = candidatesByKey
        .get(getIncomingKey(incomingItem))
        ?.find(({ item }) => unmatchedLocalItems.has(item));
      if (!match) continue;
      matches.set(incomingItem.id, match.item);
      unmatchedLocalItems.delete(match.item);
      unmatchedIncomingItems.delete(incomingItem);
    }
  }
  return matches;
}

export function sortById<Value extends { id: string }>(values: readonly Value[]): Value[] {
  return [...values].sort((left, right) => compareStrings(left.id, right.id));
}

function buildKey({ name, category, lots }: ItemFields, ...qualifiers: string[]): string {
  return JSON.stringify([
    normalizeForComparison(name),
    category,
    getEarliestExpiry(lots),
    qualifiers,
  ]);
}

function getLocationKey(item: ItemFields): string {
  return normalizeForComparison(item.location);
}
