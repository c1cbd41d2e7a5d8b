import { toCalendarDate } from '@/domain/calendar-date';
import { type Entitlement, FREE_ITEM_LIMIT } from '@/domain/entitlement';
import { reconcileRestockEntries } from '@/domain/restock';
import { createLocalItemFields } from '@/domain/stockpile-changes';
import { createInitialState, type StoredState } from '@/domain/stored-state';
import type { Localization } from '@/shared/i18n/localization';
import { addDays } from 'date-fns/addDays';
import { createFamilyItems } from './family-items';
import { createRandomId, createRandomItem, createRandomSource } from './random-items';

const MAX_ITEM_AGE_SECONDS = 300 * 24 * 3600;

interface SampleOptions {
  itemCount: number;
  now: Date;
  localization: Localization;
  seed?: number;
}

/** The family's twelve items, then random ones. A sample above the free limit has Premium. */
export function createSampleState({
  itemCount,
  now,
  localization,
  seed = 1,
}: SampleOptions): StoredState {
  const today = toCalendarDate(now);
  const getRandomInteger = createRandomSource(seed);
  const createId = (): string => createRandomId(getRandomInteger);
  const state = createInitialState(createId(), now);
  const context = { now, createId, deviceId: state.deviceId };

  const familyItems = createFamilyItems(today, localization);
  const items = Array.from({ length: itemCount }, (_, index) => {
    const fields = familyItems[index] ?? createRandomItem(getRandomInteger, today, localization);
    const createdAt = new Date(now.getTime() - getRandomInteger(MAX_ITEM_AGE_SECONDS) * 1001);
    return {
      ...fields,
      id: createId(),
      ...createLocalItemFields({ ...context, now: createdAt }),
      updatedAt: createdAt.toISOString(),
    };
  });
  const usedQuantities = new Map(
    items.filter((_, index) => index % 25 < 2).map((item) => [item.id, 2]),
  );
  const premium: Entitlement = {
    ...state.entitlement,
    status: 'active',
    plan: 'yearly',
    expiresAt: addDays(now, 200).toISOString(),
  };

  return {
    ...state,
    stockpile: reconcileRestockEntries({ ...state.stockpile, items }, context, usedQuantities),
    household: { ...state.household, members: 4, targetDays: 7, configured: true },
    entitlement: itemCount > FREE_ITEM_LIMIT ? premium : state.entitlement,
  };
}
