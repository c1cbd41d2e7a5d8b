import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { StoredState } from '@/domain/stored-state';
import { STATE_KEY } from '@/store/persistence';
import { BROWSER_RECOVERY_KEY } from '../../dev/fake-settings';
import {
  dragLeft,
  getButton,
  fillField,
  openSheet,
  pressButton,
  selectOption,
} from '../preview/page-actions';
import {
  createFamilyState,
  FRESH_INSTALL,
  getSampleItem,
  keepItems,
  type Scenarios,
  scrollToEnd,
} from './scenario';

export function emptyCurryItem(state: StoredState): void {
  getSampleItem(state, 'curry').lots = [{ quantity: 0, expiry: '2027-01-31' }];
}

function openUsedSheet(page: Page, t: TFunction): Promise<void> {
  return openSheet(page, t('stock.markUsed', { name: t('presets.packRice.name') }));
}

async function markRiceUsed(page: Page, t: TFunction): Promise<void> {
  await openUsedSheet(page, t);
  await pressButton(page, 'Mark 12 as used');
}

async function searchStock(page: Page, query: string): Promise<void> {
  await pressButton(page, 'Search');
  await fillField(page, 'Search', query);
}

export const START_SCENARIOS: Scenarios = {
  'start-read-failed': { settings: { readMode: 'failing' } },
  'start-corrupt': { ...FRESH_INSTALL, storedValues: { [STATE_KEY]: '{' } },
  'start-newer-version': {
    ...FRESH_INSTALL,
    storedValues: { [STATE_KEY]: '{"formatVersion":99}' },
  },
  'start-recovery': {
    ...FRESH_INSTALL,
    hasVariants: true,
    storedValues: {
      [BROWSER_RECOVERY_KEY]: JSON.stringify({
        savedAt: '2027-01-06T12:00:00.000Z',
        state: createFamilyState(),
      }),
    },
  },
  'start-unexpected-error': {
    path: '/item-editor',
    settings: { shouldCalendarThrow: true },
    interact: (page) => pressButton(page, 'Choose from calendar'),
  },
  'start-unknown-link': { path: '/no-such-page' },
};

export const STOCK_SCENARIOS: Scenarios = {
  stock: { hasVariants: true },
  'stock-empty': { ...FRESH_INSTALL, hasVariants: true },
  'stock-all-fine': { editState: keepItems('water', 'tuna', 'toiletKit', 'flashlight') },
  'stock-expired': { editState: keepItems('noodles', 'water', 'tuna') },
  'stock-today-used-up-long-name': {
    hasVariants: true,
    editState(state) {
      emptyCurryItem(state);
      getSampleItem(state, 'rice').lots = [{ quantity: 12, expiry: '2027-01-08' }];
      getSampleItem(state, 'rice').name = 'Microwavable brown rice with five grains';
    },
  },
  'stock-end-of-list': { interact: scrollToEnd },
  'stock-row-swiped': {
    interact: async (page) => (await dragLeft(getButton(page, /^Pack rice,/), 140))(),
  },
  'stock-searching': { interact: (page) => searchStock(page, 'rice') },
  'stock-no-match': { interact: (page) => searchStock(page, 'candles') },
  'stock-location-sheet': { interact: (page) => pressButton(page, 'Filter by location') },
  'stock-location-filter': {
    async interact(page) {
      await pressButton(page, 'Filter by location');
      await selectOption(page, /^Go-bag/);
    },
  },
  'stock-notifications-denied': { settings: { permission: 'denied' } },
  'stock-undo': { interact: markRiceUsed },
  'stock-save-failed': { settings: { writeMode: 'failing' }, interact: markRiceUsed },
  'stock-reminders-failed': { settings: { reminderMode: 'failing' } },
  used: { hasVariants: true, interact: openUsedSheet },
  'used-some': {
    async interact(page) {
      await openSheet(page, 'Mark Water 2 L as used');
      await fillField(page, 'Quantity used', '12');
    },
  },
  'used-invalid': {
    async interact(page, t) {
      await openUsedSheet(page, t);
      await fillField(page, 'Quantity used', '40');
    },
  },
};
