import { groupByKey, memoizeByIdentity } from '@/domain/collections';
import type { Item } from '@/domain/item';
import { joinFacts } from '@/shared/i18n/formatters';
import { useAppState } from './store-context';

const groupItemsByName = memoizeByIdentity((items: Item[]) =>
  groupByKey(items, (item) => item.name),
);

/** The name of an item, with its location when another location has an item of the same name. */
export function useItemTitle({ name, location }: Pick<Item, 'name' | 'location'>): string {
  const isAmbiguous = useAppState(({ stored }) =>
    groupItemsByName(stored.stockpile.items)
      .get(name)
      ?.some((item) => item.location !== location),
  );
  return joinFacts(name, isAmbiguous && location);
}
