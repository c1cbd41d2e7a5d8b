import * as z from 'zod';
import type { DateOrder } from '@/domain/expiry-candidates';
import {
  createExpiryInputSchema,
  createQuantityInputSchema,
  type ExpiryDraft,
} from '@/domain/input-schemas';
import {
  type Category,
  DEFAULT_UNITS,
  isSupplyCategory,
  type Item,
  type ItemFields,
  itemFieldsSchema,
  SUPPLY_CATEGORIES,
} from '@/domain/item';
import { MAX_QUANTITY, normalizeLots, sumQuantities } from '@/domain/lots';
import { parseDecimalInput } from '@/domain/number-input';
import type { Preset } from '@/domain/presets';
import { collapseWhitespace } from '@/domain/text';

export const QUANTITY_RANGE = { min: 0, max: MAX_QUANTITY };

interface LotDraft {
  quantity: string;
  expiry: ExpiryDraft;
}

/** The editor's values as typed. */
export interface ItemDraft extends Omit<ItemFields, 'unitAmount' | 'lots'> {
  unitAmount: string;
  lots: LotDraft[];
}

export const EMPTY_LOT_DRAFT: LotDraft = { quantity: '1', expiry: '' };

export const EMPTY_ITEM_DRAFT: ItemDraft = {
  name: '',
  category: 'water',
  unit: DEFAULT_UNITS.water,
  unitAmount: '',
  lots: [EMPTY_LOT_DRAFT],
  location: '',
  note: '',
};

export function createItemFormSchema(dateOrder: DateOrder): z.ZodType<ItemFields, ItemDraft> {
  const fields = itemFieldsSchema.shape;
  const lotSchema = z.object({
    quantity: createQuantityInputSchema(QUANTITY_RANGE),
    expiry: createExpiryInputSchema(dateOrder),
  });
  const commonSchema = z.object({
    name: z.string().transform(collapseWhitespace).pipe(fields.name),
    unit: fields.unit,
    lots: z
      .array(lotSchema)
      .refine((lots) => sumQuantities(lots) <= MAX_QUANTITY, {
        error: 'totalTooLarge',
        path: [0, 'quantity'],
      })
      .transform(normalizeLots),
    location: z.string().transform(collapseWhitespace).pipe(fields.location),
    note: z.string().trim().pipe(fields.note),
  });

  return z.discriminatedUnion('category', [
    commonSchema.extend({
      category: z.enum(SUPPLY_CATEGORIES),
      unitAmount: z.string().transform(parseDecimalInput).pipe(fields.unitAmount),
    }),
    commonSchema.extend({
      category: fields.category.exclude(SUPPLY_CATEGORIES),
      unitAmount: z.string().transform(() => 0),
    }),
  ]);
}

export function createDraftFromItem({
  name,
  category,
  unit,
  unitAmount,
  lots,
  location,
  note,
}: Item): ItemDraft {
  return {
    name,
    category,
    unit,
    unitAmount: formatUnitAmount(unitAmount, category),
    lots: lots.map(({ quantity, expiry }) => ({ quantity: String(quantity), expiry })),
    location,
    note,
  };
}

/** Turns `draft` into an edit of `item` that adds the lots of `draft` to it. */
export function applyExistingItem(draft: ItemDraft, item: Item): ItemDraft {
  const itemDraft = createDraftFromItem({
    ...item,
    lots: item.lots.filter((lot) => lot.quantity > 0),
  });
  return { ...itemDraft, lots: [...itemDraft.lots, ...draft.lots], note: item.note || draft.note };
}

/** Fills the product fields of `draft`. The expiry and a quantity that the user set are kept. */
export function applyPreset(
  draft: ItemDraft,
  preset: Preset,
  name: string,
  hasOwnQuantity: boolean,
): ItemDraft {
  const [firstLot = EMPTY_LOT_DRAFT, ...otherLots] = draft.lots;
  return {
    ...draft,
    name,
    category: preset.category,
    unit: preset.unit,
    unitAmount: formatUnitAmount(preset.unitAmount, preset.category),
    lots: [
      { ...firstLot, quantity: hasOwnQuantity ? firstLot.quantity : String(preset.quantity) },
      ...otherLots,
    ],
  };
}

function formatUnitAmount(unitAmount: number, category: Category): string {
  return isSupplyCategory(category) ? String(unitAmount) : '';
}
