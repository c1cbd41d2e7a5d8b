import type { Page } from 'playwright-core';
import { MAX_IMPORT_TEXT_LENGTH } from '@/domain/share-code';
import type { Localization } from '@/shared/i18n/localization';
import { encodeStockpile } from '../../dev/samples/share-code';
import { fillField, pressButton } from '../preview/page-actions';
import { PREVIEW_NOW } from '../preview/preview-page';
import { createFamilyState, getSampleItem, type Scenario, type Scenarios } from './scenario';

/** A relative's list: two new items, two changed ones and one unchanged. */
function createRelativeCode(localization: Localization): string {
  const { t } = localization;
  const state = createFamilyState(localization);
  const updatedAt = PREVIEW_NOW.toISOString();
  const tuna = getSampleItem(state, 'tuna');
  state.stockpile.items = [
    tuna,
    { ...tuna, id: 'fruit', name: t('presets.cannedFruit.name') },
    {
      ...tuna,
      id: 'bread',
      name: t('presets.cannedBread.name'),
      category: 'staple',
      unitAmount: 1,
      lots: [{ quantity: 8, expiry: '2031-10-31' }],
    },
    {
      ...getSampleItem(state, 'noodles'),
      updatedAt,
      lots: [{ quantity: 4, expiry: '2027-07-07' }],
    },
    { ...getSampleItem(state, 'rice'), updatedAt, lots: [{ quantity: 10, expiry: '2027-01-18' }] },
  ];
  return encodeStockpile(state.stockpile, PREVIEW_NOW);
}

function createImportScenario(
  createText: (localization: Localization) => string,
  nextButtonName?: string,
): Scenario {
  return {
    path: '/import',
    async interact(page: Page, t, localization) {
      await fillField(page, t('import.field'), createText(localization));
      await pressButton(page, t('import.submit'));
      if (nextButtonName) await pressButton(page, nextButtonName);
    },
  };
}

export const SHARING_SCENARIOS: Scenarios = {
  share: { path: '/share', hasVariants: true },
  'share-no-items': { path: '/share', itemCount: 0 },
  'share-copied': { path: '/share', interact: (page) => pressButton(page, 'Copy') },
  'share-too-long-for-chat': { path: '/share', itemCount: 200 },
  'share-too-large': { path: '/share', itemCount: 2000 },
  import: { ...createImportScenario(createRelativeCode), hasVariants: true },
  'import-empty': { path: '/import', hasVariants: true },
  'import-no-code': createImportScenario(() => 'hello'),
  'import-corrupt': createImportScenario((localization) =>
    createRelativeCode(localization).slice(0, 60),
  ),
  'import-newer-version': createImportScenario(() => 'STK2:eNqtz71OwzAQ'),
  'import-too-large': {
    path: '/import',
    interact: (page) => fillField(page, 'Share code', 'a '.repeat(MAX_IMPORT_TEXT_LENGTH)),
  },
  'import-nothing-to-change': createImportScenario(() =>
    encodeStockpile(createFamilyState().stockpile, PREVIEW_NOW),
  ),
  'import-over-limit': { ...createImportScenario(createRelativeCode), itemCount: 19 },
  'import-done': createImportScenario(createRelativeCode, 'Confirm'),
};
