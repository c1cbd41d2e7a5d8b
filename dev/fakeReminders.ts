import type { PendingReminder, ReminderPermission, Reminders } from '@/services/reminders';
import { type FakeSettingsStore, getFakeNow } from './fake-settings';
import { simulateFault } from './fault-modes';

export interface FakeReminders extends Reminders {
  tapReminder: (id: string) => void;
}

export function createFakeReminders(settings: FakeSettingsStore): FakeReminders {
  const pendingReminders = new Map<string, PendingReminder & { itemId?: string }>();
  const tapListeners = new Set<(itemId: string | undefined) => void>();
  let launchReminderId: string | null = null;

  async function getPermission(): Promise<ReminderPermission> {
    await simulateFault(settings.getState().reminderMode);
    const { permission } = settings.getState();
    return { isGranted: permission === 'granted', canAskAgain: permission === 'undetermined' };
  }

  function tapReminder(id: string): void {
    launchReminderId = tapListeners.size === 0 ? id : null;
    tapListeners.forEach((listener) => listener(pendingReminders.get(id)?.itemId));
  }

  return {
    getPermission,
    tapReminder,

    async requestPermission() {
      if ((await getPermission()).canAskAgain) {
        settings.setState({ permission: settings.getState().permissionAnswer });
      }
      return getPermission();
    },

    async schedule(id, fireAt, title, body, itemId) {
      if (fireAt <= getFakeNow(settings)) {
        throw new RangeError(`date must be in the future, received ${fireAt.toISOString()}`);
      }
      if (!(await getPermission()).isGranted) return undefined;
      pendingReminders.set(id, { id, fireAt, title, body, itemId });
      return id;
    },

    async cancel(ids) {
      await simulateFault(settings.getState().reminderMode);
      ids.forEach((id) => pendingReminders.delete(id));
    },

    async listPending() {
      await simulateFault(settings.getState().reminderMode);
      return [...pendingReminders.values()].sort(
        (left, right) => left.fireAt.getTime() - right.fireAt.getTime(),
      );
    },

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchReminderId !== null) tapReminder(launchReminderId);
      return () => void tapListeners.delete(listener);
    },
  };
}
