import {
  fromThousandths,
  type Item,
  SUPPLY_CATEGORIES,
  type SupplyCategory,
  toThousandths,
} from './item';
import { sumQuantities } from './lots';
import type { SupplyMeters } from './preparedness';
import { PRESETS, STARTER_PRESET_IDS } from './presets';
import { indexOpenEntries } from './restock';
import type { Stockpile } from './stockpile';

export interface Shortfall {
  category: SupplyCategory;
  missingAmount: number;
  /** The household's main product of the category. With `null` the starter preset applies. */
  item: Item | null;
  /** The number of units of that product that cover `missingAmount`. */
  quantity: number;
}

/** Lists what each meter still lacks once every open restock entry has been bought. */
export function computeShortfalls(stockpile: Stockpile, meters: SupplyMeters): Shortfall[] {
  const openEntries = indexOpenEntries(stockpile.restockEntries);

  return SUPPLY_CATEGORIES.flatMap((category) => {
    const items = stockpile.items.filter(
      (item) => item.category === category && item.unitAmount > 0,
    );
    const { requiredAmount, availableAmount } = meters[category];
    let missingThousandths = toThousandths(requiredAmount - availableAmount);
    for (const { id, unitAmount } of items) {
      missingThousandths -= (openEntries.get(id)?.quantityToBuy ?? 0) * toThousandths(unitAmount);
    }
    if (missingThousandths <= 0) return [];

    const item = findLargestSupply(items);
    const { unitAmount } = item ?? PRESETS[STARTER_PRESET_IDS[category]];
    const quantity = Math.ceil(missingThousandths / toThousandths(unitAmount));
    return [{ category, missingAmount: fromThousandths(missingThousandths), item, quantity }];
  });
}

function findLargestSupply(items: readonly Item[]): Item | null {
  if (items.length === 0) return null;
  const getAmount = (item: Item): number => sumQuantities(item.lots) * item.unitAmount;
  return items.reduce((largest, item) => (getAmount(item) > getAmount(largest) ? item : largest));
}
