import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { Item } from '@/domain/item';
import type { StoredState } from '@/domain/stored-state';
import type { Localization } from '@/shared/i18n/localization';
import { createSampleState } from '../../dev/samples/sample-state';
import { ANIMATION_DELAY_MS } from '../preview/page-actions';
import {
  createDeviceLocalization,
  type PageSetup,
  PHONE,
  PREVIEW_NOW,
} from '../preview/preview-page';

/** One screen state. `itemCount` defaults to the 12-item family. */
export interface Scenario extends PageSetup {
  /** Also captures the state in dark, in Japanese, on small phones, at 2× text and on a tablet. */
  hasVariants?: boolean;
  interact?: (page: Page, t: TFunction, localization: Localization) => Promise<unknown>;
}

export type Scenarios = Record<string, Scenario>;

export const FRESH_INSTALL: PageSetup = { itemCount: undefined };

/** Indexes into the sample family's items. */
const ITEM_INDEXES = {
  water: 0,
  tuna: 1,
  noodles: 2,
  rice: 3,
  curry: 4,
  toiletKit: 6,
  flashlight: 11,
};

type SampleItemName = keyof typeof ITEM_INDEXES;

export function createFamilyState(localization = createDeviceLocalization(PHONE)): StoredState {
  return createSampleState({ itemCount: 12, now: PREVIEW_NOW, localization });
}

export function getSampleItem(state: StoredState, name: SampleItemName): Item {
  const item = state.stockpile.items[ITEM_INDEXES[name]];
  if (!item) throw new Error(`the sample has no item "${name}"`);
  return item;
}

export function getItemPath(route: string, name: SampleItemName): string {
  return `${route}?itemId=${getSampleItem(createFamilyState(), name).id}`;
}

export function keepItems(...names: SampleItemName[]): (state: StoredState) => void {
  return (state) => {
    state.stockpile.items = names.map((name) => getSampleItem(state, name));
  };
}

export async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 5000);
  // A virtualized list renders its remaining rows after scrolling starts.
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  await page.mouse.wheel(0, 5000);
}
