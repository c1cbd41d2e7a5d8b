import type { Entitlement } from '@/domain/entitlement';
import type { StoredState } from '@/domain/stored-state';
import { createDeviceServices } from '@/services/device/device-services';
import type { Services } from '@/services/services';
import { STATE_KEY } from '@/store/persistence';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createBrowserServices } from './browser/browser-services';
import { overrideSafeAreaInsets } from './browser/safe-area';
import { installBrowserShims } from './browser/shims';
import {
  createFakeSettings,
  FAKE_SETTINGS_KEY,
  type FakeSettings,
  type FakeSettingsStore,
} from './fake-settings';
import { applyFakeSettings } from './simulated-services';

export interface DevEnvironment {
  services: Services;
  settings: FakeSettingsStore;
}

/** A phone keeps its device services, except billing. A browser gets stand-ins for the rest too. */
export async function createDevEnvironment(): Promise<DevEnvironment> {
  const savedSettings = await AsyncStorage.getItem(FAKE_SETTINGS_KEY);
  const settings = createFakeSettings(JSON.parse(savedSettings ?? '{}') as Partial<FakeSettings>);
  settings.subscribe(
    (values) => void AsyncStorage.setItem(FAKE_SETTINGS_KEY, JSON.stringify(values)),
  );

  const isBrowser = Platform.OS === 'web';
  if (isBrowser) {
    installBrowserShims(settings.getState().fontScale);
    overrideSafeAreaInsets(settings.getState().insets);
  }
  const baseServices = {
    ...createDeviceServices(),
    ...(isBrowser && createBrowserServices(settings)),
  };
  return {
    settings,
    services: applyFakeSettings(baseServices, settings, await readStoredEntitlement()),
  };
}

async function readStoredEntitlement(): Promise<Entitlement | undefined> {
  try {
    const stateText = await AsyncStorage.getItem(STATE_KEY);
    return (JSON.parse(stateText ?? '{}') as Partial<StoredState>).entitlement;
  } catch {
    // The app itself reports a corrupt state.
    return undefined;
  }
}
