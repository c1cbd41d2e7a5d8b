import type { Page } from 'playwright-core';
import type { StoredState } from '@/domain/stored-state';
import type { Language } from '@/shared/i18n/device-locale';
import { createLocalization, type Localization } from '@/shared/i18n/localization';
import { STATE_KEY } from '@/store/persistence';
import { FAKE_SETTINGS_KEY, type FakeSettings } from '../../dev/fake-settings';
import { createSampleState } from '../../dev/samples/sample-state';
import type { Preview } from './preview-server';

export const PREVIEW_NOW = new Date(2027, 0, 8, 9, 41);

export interface Device {
  viewport: { width: number; height: number };
  insets: FakeSettings['insets'];
  colorScheme: 'light' | 'dark';
  language: Language;
  fontScale: number;
}

export const PHONE: Device = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  colorScheme: 'light',
  language: 'en',
  fontScale: 1,
};

export interface PageSetup {
  path?: string;
  /** The size of the sample household. Without it the app starts as a fresh install. */
  itemCount?: number;
  seed?: number;
  editState?: (state: StoredState) => void;
  storedValues?: Record<string, string>;
  settings?: Partial<FakeSettings>;
}

export function createDeviceLocalization({ language }: Device): Localization {
  return createLocalization([{ languageCode: language, regionCode: null }]);
}

/** Creates a page in its own browser context. Nothing loads until the caller navigates. */
export function createPreviewPage(
  { browser, origin }: Preview,
  setup: PageSetup,
  device = PHONE,
): Promise<Page> {
  const storedValues = buildStoredValues(setup, device);
  const localStorage = Object.entries(storedValues).map(([name, value]) => ({ name, value }));
  return browser.newPage({
    baseURL: origin,
    viewport: device.viewport,
    colorScheme: device.colorScheme,
    locale: device.language === 'ja' ? 'ja-JP' : 'en-US',
    deviceScaleFactor: 2,
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
}

function buildStoredValues(
  { itemCount, seed, editState, storedValues, settings }: PageSetup,
  device: Device,
): Record<string, string> {
  const fakeSettings: Partial<FakeSettings> = {
    clockOffsetMs: PREVIEW_NOW.getTime() - Date.now(),
    fontScale: device.fontScale,
    insets: device.insets,
    permission: itemCount === undefined ? 'undetermined' : 'granted',
    ...settings,
  };
  const values = { [FAKE_SETTINGS_KEY]: JSON.stringify(fakeSettings), ...storedValues };
  if (itemCount === undefined) return values;

  const state = createSampleState({
    itemCount,
    seed,
    now: PREVIEW_NOW,
    localization: createDeviceLocalization(device),
  });
  editState?.(state);
  return { ...values, [STATE_KEY]: JSON.stringify(state) };
}
