import type { Entitlement } from '@/domain/entitlement';
import type { Services } from '@/services/services';
import { type FakeSettingsStore, getFakeNow } from './fake-settings';
import { createFakeBilling } from './fakeBilling';
import { simulateFault } from './fault-modes';

export type BaseServices = Omit<Services, 'billing' | 'getNow' | 'subscribeToConnectivity'>;

/** Puts the clock, billing, connectivity and storage faults of `base` under `settings`. */
export function applyFakeSettings(
  base: BaseServices,
  settings: FakeSettingsStore,
  storedEntitlement?: Entitlement,
): Services {
  const simulateRead = (): Promise<void> => simulateFault(settings.getState().readMode);
  const simulateWrite = (): Promise<void> => simulateFault(settings.getState().writeMode);

  return {
    ...base,
    billing: createFakeBilling(settings, storedEntitlement),
    getNow: () => getFakeNow(settings),
    storage: {
      getItem: (key) => simulateRead().then(() => base.storage.getItem(key)),
      setItem: (key, value) => simulateWrite().then(() => base.storage.setItem(key, value)),
    },
    recoveryFile: {
      readText: () => simulateRead().then(base.recoveryFile.readText),
      writeText: (text) => simulateWrite().then(() => base.recoveryFile.writeText(text)),
    },

    subscribeToConnectivity(listener) {
      listener(settings.getState().isOnline);
      return settings.subscribe(({ isOnline }) => listener(isOnline));
    },

    subscribeToLifecycle(listener) {
      const unsubscribeFromBase = base.subscribeToLifecycle(listener);
      // On a phone, the clock and the permission change while the app is in the background.
      const unsubscribeFromSettings = settings.subscribe((values, previous) => {
        if (
          values.clockOffsetMs !== previous.clockOffsetMs ||
          values.permission !== previous.permission
        ) {
          listener('foreground');
        }
      });
      return () => {
        unsubscribeFromBase();
        unsubscribeFromSettings();
      };
    },
  };
}
