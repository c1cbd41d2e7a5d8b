import type { Services } from '@/services/services';
import { type AppState, type AppStore, commitChanges, showNotice } from './app-store';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionActions {
  /** Shows the system prompt unless the app has shown it before. Call it after adding items. */
  requestPermissionOnce: () => Promise<void>;
  /** Shows the system prompt if the system still allows it, and otherwise opens its settings. */
  changePermission: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

/** Android 13 reports a denial before the first request, so `hasRequestedPermission` decides. */
export function selectPermissionStatus({ permission, stored }: AppState): PermissionStatus {
  if (permission === null) return 'undetermined';
  if (permission.isGranted) return 'granted';
  return stored.hasRequestedPermission || !permission.canAskAgain ? 'denied' : 'undetermined';
}

export function createPermissionActions(store: AppStore, services: Services): PermissionActions {
  async function requestPermission(): Promise<void> {
    try {
      store.setState({ permission: await services.reminders.requestPermission() });
      commitChanges(store, { hasRequestedPermission: true });
    } catch {
      showNotice(store, store.getState().localization.t('settings.permissionFailed'));
    }
  }

  async function openSystemSettings(): Promise<void> {
    try {
      await services.openSystemSettings();
    } catch {
      showNotice(store, store.getState().localization.t('settings.systemSettingsFailed'));
    }
  }

  return {
    openSystemSettings,

    async requestPermissionOnce() {
      if (!store.getState().stored.hasRequestedPermission) await requestPermission();
    },

    changePermission() {
      const { permission } = store.getState();
      const canPrompt = permission === null || (!permission.isGranted && permission.canAskAgain);
      return canPrompt ? requestPermission() : openSystemSettings();
    },
  };
}
