import * as z from 'zod';
import { createFreeEntitlement, entitlementSchema } from './entitlement';
import { DEFAULT_HOUSEHOLD, householdSchema } from './household';
import { idSchema } from './item';
import { stockpileSchema } from './stockpile';
import { parseVersionedJson, type VersionedJsonResult } from './versioned-json';

const FORMAT_VERSION = 1;

const storedStateSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  deviceId: idSchema,
  stockpile: stockpileSchema,
  household: householdSchema,
  entitlement: entitlementSchema,
  hasRequestedPermission: z.boolean(),
  isStockCheckEnabled: z.boolean(),
});

const newerStateSchema = z.object({ formatVersion: z.number().gt(FORMAT_VERSION) });

const recoveryCopySchema = z.object({ savedAt: z.iso.datetime(), state: storedStateSchema });

export type StoredState = z.infer<typeof storedStateSchema>;
export type RecoveryCopy = z.infer<typeof recoveryCopySchema>;

export function createInitialState(deviceId: string, now: Date): StoredState {
  return {
    formatVersion: FORMAT_VERSION,
    deviceId,
    stockpile: { items: [], restockEntries: [], deletedItemIds: [] },
    household: DEFAULT_HOUSEHOLD,
    entitlement: createFreeEntitlement(now),
    hasRequestedPermission: false,
    isStockCheckEnabled: true,
  };
}

export function parseStoredState(text: string): VersionedJsonResult<StoredState> {
  return parseVersionedJson(text, storedStateSchema, newerStateSchema);
}

export function parseRecoveryCopy(text: string): VersionedJsonResult<RecoveryCopy> {
  return parseVersionedJson(text, recoveryCopySchema, z.object({ state: newerStateSchema }));
}
