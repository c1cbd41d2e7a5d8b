import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FaultMode } from './fault-modes';

export const FAKE_SETTINGS_KEY = 'nutshelf.dev.settings';
export const BROWSER_RECOVERY_KEY = 'nutshelf.dev.recovery-copy';

export const BILLING_MODES = [
  'succeed',
  'cancelled',
  'refused',
  'pending',
  'slow',
  'hanging',
  'unreachable',
  'unavailable',
  'expired',
] as const;

/** The modes of the fakes. Each fake reads them at every call. */
export interface FakeSettings {
  clockOffsetMs: number;
  readMode: FaultMode;
  writeMode: FaultMode;
  billingMode: (typeof BILLING_MODES)[number];
  isTrialEligible: boolean;
  isOnline: boolean;
  // On a phone, the device provides the following, so they apply only in a browser and in tests.
  platform: 'ios' | 'android';
  permission: 'undetermined' | 'granted' | 'denied';
  permissionAnswer: 'granted' | 'denied';
  reminderMode: FaultMode;
  isScreenReaderEnabled: boolean;
  fontScale: number;
  insets: { top: number; bottom: number };
  shouldCalendarThrow: boolean;
}

export type FakeSettingsStore = StoreApi<FakeSettings>;

const DEFAULT_FAKE_SETTINGS: FakeSettings = {
  clockOffsetMs: 0,
  readMode: 'working',
  writeMode: 'working',
  billingMode: 'succeed',
  isTrialEligible: true,
  isOnline: true,
  platform: 'ios',
  permission: 'undetermined',
  permissionAnswer: 'granted',
  reminderMode: 'working',
  isScreenReaderEnabled: false,
  fontScale: 1,
  insets: { top: 0, bottom: 0 },
  shouldCalendarThrow: false,
};

export function createFakeSettings(overrides: Partial<FakeSettings> = {}): FakeSettingsStore {
  return createStore(() => ({ ...DEFAULT_FAKE_SETTINGS, ...overrides }));
}

export function getFakeNow(settings: FakeSettingsStore): Date {
  return new Date(Date.now() + settings.getState().clockOffsetMs);
}
