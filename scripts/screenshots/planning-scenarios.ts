import type { Page } from 'playwright-core';
import type { StoredState } from '@/domain/stored-state';
import { dragLeft, getButton, fillField, openSheet, pressButton } from '../preview/page-actions';
import { FRESH_INSTALL, getSampleItem, keepItems, type Scenarios } from './scenario';

const RESTOCK_PATH = '/restock';
const PREPAREDNESS_PATH = '/preparedness';

async function fillBoughtSheet(page: Page, label: string, text: string): Promise<void> {
  await openSheet(page, 'Bought Canned tuna');
  await fillField(page, label, text);
}

function removeExpiredItem(state: StoredState): void {
  const expiredItem = getSampleItem(state, 'noodles');
  state.stockpile.items = state.stockpile.items.filter((item) => item !== expiredItem);
}

export const PLANNING_SCENARIOS: Scenarios = {
  restock: { path: RESTOCK_PATH, hasVariants: true },
  'restock-empty': { ...FRESH_INSTALL, path: RESTOCK_PATH },
  'restock-only-shortfall': { path: RESTOCK_PATH, editState: keepItems('rice') },
  'restock-row-swiped': {
    path: RESTOCK_PATH,
    interact: (page) => dragLeft(getButton(page, /^Water 2 L,/), 130),
  },
  bought: {
    path: RESTOCK_PATH,
    hasVariants: true,
    async interact(page, t) {
      await openSheet(page, t('restock.boughtItem', { name: t('presets.cannedTuna.name') }));
      await pressButton(page, t('expiry.addYears', { count: 3 }));
    },
  },
  'bought-no-older-units': {
    path: RESTOCK_PATH,
    interact: (page) => openSheet(page, 'Bought Cup noodles'),
  },
  'bought-date-missing': {
    path: RESTOCK_PATH,
    async interact(page) {
      await openSheet(page, 'Bought Water 2 L');
      await pressButton(page, 'Confirm');
    },
  },
  'bought-total-too-low': {
    path: RESTOCK_PATH,
    interact: (page) => fillBoughtSheet(page, 'New quantity, in total', '3'),
  },
  'bought-already-expired': {
    path: RESTOCK_PATH,
    interact: (page) => fillBoughtSheet(page, 'New expiry date', '2026.12'),
  },
  preparedness: { path: PREPAREDNESS_PATH, hasVariants: true, editState: removeExpiredItem },
  'preparedness-forecast': {
    path: PREPAREDNESS_PATH,
    hasVariants: true,
    interact: (page) => page.getByRole('img').last().scrollIntoViewIfNeeded(),
  },
  'preparedness-setup': { ...FRESH_INSTALL, path: PREPAREDNESS_PATH },
  'preparedness-no-stock': { path: PREPAREDNESS_PATH, itemCount: 0 },
  'preparedness-expired-stock': {
    path: PREPAREDNESS_PATH,
    editState: keepItems('water', 'noodles', 'toiletKit'),
  },
  'preparedness-targets-met': {
    path: PREPAREDNESS_PATH,
    editState(state) {
      removeExpiredItem(state);
      state.household.members = 2;
    },
  },
};
