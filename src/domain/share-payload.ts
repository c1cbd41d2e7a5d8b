import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';
import {
  DEFAULT_UNITS,
  idSchema,
  isSupplyCategory,
  type Item,
  type ItemFields,
  itemFieldsSchema,
} from './item';
import {
  getEarliestExpiry,
  type Lot,
  MAX_QUANTITY,
  NO_EXPIRY_DATE,
  quantitySchema,
  sumQuantities,
} from './lots';
import { indexOpenEntries } from './restock';
import type { Stockpile } from './stockpile';
import { parseVersionedJson, type VersionedJsonResult } from './versioned-json';

const PAYLOAD_VERSION = 1;

// The year range keeps the UTC form at four digits, which storage and string comparison require.
const timestampSchema = z
  .string()
  .regex(/^[1-8]\d{3}.*T.*(Z|[+-]\d\d(:?\d\d)?)$/)
  .refine((timestamp) => !Number.isNaN(parseISO(timestamp).getTime()));

const fieldSchemas = itemFieldsSchema.shape;

const payloadItemSchema = z
  .object({
    id: idSchema,
    name: fieldSchemas.name,
    category: fieldSchemas.category,
    quantity: quantitySchema,
    unitAmount: fieldSchemas.unitAmount,
    expiry: z.iso.date(),
    note: fieldSchemas.note,
    updatedAt: timestampSchema,
    lots: fieldSchemas.lots.optional(),
    unit: fieldSchemas.unit.optional().catch(undefined),
    location: fieldSchemas.location.optional(),
    usedQuantity: quantitySchema.optional(),
  })
  .refine(
    ({ lots, quantity, expiry }) =>
      !lots || (sumQuantities(lots) === quantity && getPayloadExpiry(lots) === expiry),
    'lots must agree with quantity and expiry',
  )
  .refine(
    ({ quantity, usedQuantity = 0 }) => quantity + usedQuantity <= MAX_QUANTITY,
    `quantity + usedQuantity must not exceed ${MAX_QUANTITY}`,
  );

const sharePayloadSchema = z.object({
  v: z.literal(PAYLOAD_VERSION),
  exportedAt: timestampSchema,
  items: z
    .array(payloadItemSchema)
    .refine(
      (items) => new Set(items.map((item) => item.id)).size === items.length,
      'item ids must be unique',
    ),
});

const newerPayloadSchema = z.object({ v: z.number().gt(PAYLOAD_VERSION) });

type PayloadItem = z.infer<typeof payloadItemSchema>;
export type SharePayload = z.infer<typeof sharePayloadSchema>;

/** The part of an item that two devices share, with defaults applied and `updatedAt` in UTC. */
export interface SharedItem extends ItemFields {
  id: string;
  updatedAt: string;
  usedQuantity: number;
}

export function parseSharePayload(text: string): VersionedJsonResult<SharePayload> {
  return parseVersionedJson(text, sharePayloadSchema, newerPayloadSchema);
}

export function buildSharePayload(stockpile: Stockpile, now: Date): SharePayload {
  const openEntries = indexOpenEntries(stockpile.restockEntries);
  return {
    v: PAYLOAD_VERSION,
    exportedAt: now.toISOString(),
    items: stockpile.items.map((item) =>
      toPayloadItem(item, openEntries.get(item.id)?.usedQuantity ?? 0),
    ),
  };
}

export function toSharedItem(item: PayloadItem): SharedItem {
  const expiry = item.expiry === NO_EXPIRY_DATE ? null : item.expiry;
  return {
    id: item.id,
    name: item.name,
    category: item.category,
    unit: item.unit ?? DEFAULT_UNITS[item.category],
    unitAmount: isSupplyCategory(item.category) ? item.unitAmount : 0,
    lots: item.lots ?? [{ quantity: item.quantity, expiry }],
    location: item.location ?? '',
    note: item.note,
    updatedAt: parseISO(item.updatedAt).toISOString(),
    usedQuantity: item.usedQuantity ?? 0,
  };
}

function toPayloadItem(item: Item, usedQuantity: number): PayloadItem {
  return {
    id: item.id,
    name: item.name,
    category: item.category,
    quantity: sumQuantities(item.lots),
    unitAmount: item.unitAmount,
    expiry: getPayloadExpiry(item.lots),
    note: item.note,
    updatedAt: item.updatedAt,
    ...(item.lots.length > 1 && { lots: item.lots }),
    ...(item.unit !== DEFAULT_UNITS[item.category] && { unit: item.unit }),
    ...(item.location !== '' && { location: item.location }),
    ...(usedQuantity > 0 && { usedQuantity }),
  };
}

function getPayloadExpiry(lots: readonly Lot[]): string {
  return getEarliestExpiry(lots) ?? NO_EXPIRY_DATE;
}
