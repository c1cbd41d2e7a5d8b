import { shallow } from 'zustand/vanilla/shallow';
import { toCalendarDate } from '@/domain/calendar-date';
import {
  buildReminderPlan,
  getReminderId,
  hasReminderTimePassed,
  type PlannedReminder,
} from '@/domain/reminder-plan';
import type { StoredState } from '@/domain/stored-state';
import type { Services, Unsubscribe } from '@/services/services';
import { applyTimeout } from '@/shared/timeout';
import type { AppState, AppStore } from './app-store';
import { createTaskRunner, DEVICE_CALL_TIMEOUT_MS } from './background-task';
import { createReminderContentProvider, type ReminderContentProvider } from './reminder-content';

export function buildDeviceReminderPlan(
  { stockpile, isStockCheckEnabled }: StoredState,
  platform: Services['platform'],
  now: Date,
): PlannedReminder[] {
  // Only Android stops the alarms of an app that goes unused for months.
  const includeStockCheck = isStockCheckEnabled && platform === 'android';
  return buildReminderPlan(stockpile.items, { now, includeStockCheck });
}

/** Keeps `permission` and the device's pending notifications synchronized with the state. */
export function startReminderSync(store: AppStore, services: Services): Unsubscribe {
  const getContent = createReminderContentProvider();
  const requestSync = createTaskRunner(store, 'reminders', () =>
    syncReminders(store, services, getContent),
  );
  return store.subscribe((state, previousState) => {
    if (!shallow(selectSyncInputs(state), selectSyncInputs(previousState))) requestSync();
  });
}

function selectSyncInputs({ stored, permission, localization, refreshedAt }: AppState): unknown[] {
  const { stockpile, isStockCheckEnabled } = stored;
  const isBlocked = permission?.isGranted === false;
  return [stockpile.items, isStockCheckEnabled, isBlocked, localization, refreshedAt];
}

async function syncReminders(
  store: AppStore,
  services: Services,
  getContent: ReminderContentProvider,
): Promise<void> {
  const { reminders } = services;
  store.setState({
    permission: await applyTimeout(reminders.getPermission(), DEVICE_CALL_TIMEOUT_MS),
  });
  const pendingReminders = await applyTimeout(reminders.listPending(), DEVICE_CALL_TIMEOUT_MS);

  const { stored, localization } = store.getState();
  const now = services.getNow();
  const plan = buildDeviceReminderPlan(stored, services.platform, now);

  const retainedIds = new Set(plan.map((reminder) => reminder.id));
  // Android can deliver hours late, so today's reminder may still be pending after 09:00.
  if (hasReminderTimePassed(now)) retainedIds.add(getReminderId(toCalendarDate(now)));
  const staleIds = pendingReminders.map(({ id }) => id).filter((id) => !retainedIds.has(id));
  await applyTimeout(reminders.cancel(staleIds), DEVICE_CALL_TIMEOUT_MS);

  // Android also lists requests whose alarms are gone, so the whole plan is scheduled again.
  const scheduleCalls = plan.map((reminder) => {
    const { title, body, itemId } = getContent(reminder, localization);
    return reminders.schedule(reminder.id, reminder.fireAt, title, body, itemId);
  });
  const results = await applyTimeout(Promise.allSettled(scheduleCalls), DEVICE_CALL_TIMEOUT_MS);
  const rejectedCount = results.filter((result) => result.status === 'rejected').length;
  if (rejectedCount > 0) {
    throw new Error(`${rejectedCount} of ${plan.length} schedule calls rejected`);
  }
}
