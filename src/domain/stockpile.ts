import * as z from 'zod';
import { idSchema, itemSchema } from './item';
import { quantitySchema } from './lots';

const restockEntrySchema = z.object({
  id: idSchema,
  itemId: idSchema,
  reason: z.enum(['used', 'expired']),
  quantityToBuy: z.int().min(1),
  /** The part of `quantityToBuy` that was used. The remainder has expired. */
  usedQuantity: quantitySchema,
  createdAt: z.iso.datetime(),
  state: z.enum(['open', 'done', 'dismissed']),
});

export const stockpileSchema = z.object({
  items: z.array(itemSchema),
  restockEntries: z.array(restockEntrySchema),
  /** Ids and aliases of deleted items, oldest first. The import preview marks them. */
  deletedItemIds: z.array(idSchema),
});

export type RestockEntry = z.infer<typeof restockEntrySchema>;
export type Stockpile = z.infer<typeof stockpileSchema>;

/** The impure inputs of a stockpile change. */
export interface ChangeContext {
  now: Date;
  deviceId: string;
  createId: () => string;
}
