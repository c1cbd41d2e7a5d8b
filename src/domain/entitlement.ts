import * as z from 'zod';

export const FREE_ITEM_LIMIT = 20;

export const entitlementSchema = z.object({
  status: z.enum(['free', 'trial', 'active', 'expired']),
  plan: z.enum(['monthly', 'yearly', 'none']),
  expiresAt: z.iso.datetime().nullable(),
  lastVerifiedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type Plan = Exclude<Entitlement['plan'], 'none'>;

export function createFreeEntitlement(now: Date): Entitlement {
  return { status: 'free', plan: 'none', expiresAt: null, lastVerifiedAt: now.toISOString() };
}

export function hasPremium({ status }: Entitlement): boolean {
  return status === 'trial' || status === 'active';
}

/** The item limit, for both the editor and import. Adding no item is always allowed. */
export function canAddItems(
  entitlement: Entitlement,
  itemCount: number,
  addedItemCount: number,
): boolean {
  return (
    hasPremium(entitlement) || addedItemCount === 0 || itemCount + addedItemCount <= FREE_ITEM_LIMIT
  );
}

/** The stores report only current subscriptions, so `free` after any other status is `expired`. */
export function resolveEntitlement(previous: Entitlement, reported: Entitlement): Entitlement {
  const hasEnded = reported.status === 'free' && previous.status !== 'free';
  return hasEnded ? { ...reported, status: 'expired' } : reported;
}
