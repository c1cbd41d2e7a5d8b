import * as z from 'zod';
import type { CalendarDate } from './calendar-date';
import { groupByKey } from './collections';
import { compareStrings } from './text';

export const MAX_QUANTITY = 9999;

/** Represents "No expiry" where a date is required: in sort keys and in share codes. */
export const NO_EXPIRY_DATE = '9999-12-31';

/** `null` is "No expiry". */
export type Expiry = CalendarDate | null;

export interface Lot {
  quantity: number;
  expiry: Expiry;
}

export const quantitySchema = z.int().min(0).max(MAX_QUANTITY);

const lotSchema = z.object({
  quantity: quantitySchema,
  expiry: z.iso
    .date()
    .refine((date) => date !== NO_EXPIRY_DATE)
    .nullable(),
});

export const lotsSchema = z
  .array(lotSchema)
  .min(1)
  .refine(areLotsNormalized, 'lots must ascend by expiry, and only a sole lot may be empty')
  .refine(
    (lots) => sumQuantities(lots) <= MAX_QUANTITY,
    `the total quantity of lots must not exceed ${MAX_QUANTITY}`,
  );

function areLotsNormalized(lots: Lot[]): boolean {
  if (lots.length === 1) return true;
  return lots.every((lot, index) => {
    const nextLot = lots[index + 1];
    return lot.quantity > 0 && (!nextLot || compareExpiries(lot.expiry, nextLot.expiry) < 0);
  });
}

export function compareExpiries(left: Expiry, right: Expiry): number {
  return compareStrings(left ?? NO_EXPIRY_DATE, right ?? NO_EXPIRY_DATE);
}

export function isExpired(expiry: Expiry, today: CalendarDate): boolean {
  return expiry !== null && expiry < today;
}

export function sumQuantities(lots: readonly Lot[]): number {
  return lots.reduce((total, lot) => total + lot.quantity, 0);
}

export function getEarliestExpiry(lots: readonly Lot[]): Expiry {
  return lots[0]?.expiry ?? null;
}

export function getExpiredLots(lots: readonly Lot[], today: CalendarDate): Lot[] {
  return lots.filter((lot) => lot.quantity > 0 && isExpired(lot.expiry, today));
}

export function getUnexpiredLots(lots: readonly Lot[], today: CalendarDate): Lot[] {
  return lots.filter((lot) => lot.quantity > 0 && !isExpired(lot.expiry, today));
}

/** Sorts `lots`, joins equal dates and drops empty lots. If all are empty, the latest remains. */
export function normalizeLots(lots: readonly Lot[]): Lot[] {
  const joinedLots = [...groupByKey(lots, (lot) => lot.expiry)]
    .map(([expiry, group]) => ({ quantity: sumQuantities(group), expiry }))
    .sort((left, right) => compareExpiries(left.expiry, right.expiry));
  const nonEmptyLots = joinedLots.filter((lot) => lot.quantity > 0);
  return nonEmptyLots.length > 0 ? nonEmptyLots : joinedLots.slice(-1);
}

/** Takes `quantity` units from `lots`, earliest expiry first. */
export function takeUnits(
  lots: readonly Lot[],
  quantity: number,
): { takenLots: Lot[]; remainingLots: Lot[] } {
  const takenLots: Lot[] = [];
  const remainingLots: Lot[] = [];
  let outstandingQuantity = quantity;
  for (const lot of lots) {
    const takenQuantity = Math.min(lot.quantity, outstandingQuantity);
    outstandingQuantity -= takenQuantity;
    if (takenQuantity > 0) takenLots.push({ ...lot, quantity: takenQuantity });
    remainingLots.push({ ...lot, quantity: lot.quantity - takenQuantity });
  }
  return { takenLots, remainingLots: normalizeLots(remainingLots) };
}
