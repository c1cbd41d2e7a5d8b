import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '@/domain/calendar-date';
import { reconcileRestockEntries } from '@/domain/restock';
import { createInitialState } from '@/domain/stored-state';
import { createLocalization } from '@/shared/i18n/localization';
import { encodeStockpile } from '../dev/samples/share-code';

export const TODAY = '2027-01-08';
export const NOW = new Date(2027, 0, 8, 12);
export const FAMILY_OF_FOUR = {
  members: 4,
  targetDays: 7,
  toiletUsesPerPersonDay: 5,
  configured: true,
};
export const ACTIVE_ENTITLEMENT = {
  status: 'active',
  plan: 'yearly',
  expiresAt: '2027-12-01T12:00:00.000Z',
  lastVerifiedAt: '2027-01-01T00:00:00.000Z',
};

export const ENGLISH = createLocalization([{ languageCode: 'en', regionCode: 'US' }]);
export const JAPANESE = createLocalization([{ languageCode: 'ja', regionCode: 'JP' }]);

export function getDateInDays(dayCount) {
  return addCalendarDays(TODAY, dayCount);
}

export function createContext(dayOffset = 0) {
  return { now: new Date(2027, 0, 8 + dayOffset, 12), deviceId: 'device', createId: randomUUID };
}

/** `daysLeft` of `null` is "No expiry". */
export function createLot(quantity, daysLeft) {
  return { quantity, expiry: daysLeft === null ? null : getDateInDays(daysLeft) };
}

export function createItem({ quantity = 6, daysLeft = 365, ...overrides } = {}) {
  return {
    id: randomUUID(),
    name: 'Water 2L',
    category: 'water',
    unit: 'bottle',
    unitAmount: 2,
    lots: [createLot(quantity, daysLeft)],
    location: '',
    note: '',
    aliasIds: [],
    dismissedExpiry: null,
    originDevice: 'device',
    createdAt: '2026-12-01T12:00:00.000Z',
    updatedAt: '2026-12-01T12:00:00.000Z',
    ...overrides,
  };
}

export function createItems(itemCount, namePrefix = 'Item') {
  return Array.from({ length: itemCount }, (_, index) =>
    createItem({ name: `${namePrefix} ${index + 1}` }),
  );
}

/** `usedQuantities` maps an item id to the `usedQuantity` of its open entry. */
export function createStockpile(items, usedQuantities = {}) {
  const stockpile = { items, restockEntries: [], deletedItemIds: [] };
  return reconcileRestockEntries(
    stockpile,
    createContext(),
    new Map(Object.entries(usedQuantities)),
  );
}

export function createStoredState({ items = [], usedQuantities, ...overrides } = {}) {
  return {
    ...createInitialState('device', NOW),
    stockpile: createStockpile(items, usedQuantities),
    ...overrides,
  };
}

export function createShareCode(items, usedQuantities) {
  return encodeStockpile(createStockpile(items, usedQuantities), NOW);
}
