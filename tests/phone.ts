import { createAppRuntime } from '@/bootstrap/app-runtime';
import { loadState } from '@/store/load-state';
import { STATE_KEY } from '@/store/persistence';
import { FakePhone } from '../dev/fake-phone';
import { createStoredState, ENGLISH } from './factories';

/** Creates a phone with `stateOptions` stored. Without any, it is a fresh install. */
export function createPhone({ settings, ...stateOptions } = {}) {
  const phone = new FakePhone({ permission: 'granted', ...settings }, stateOptions.entitlement);
  if (Object.keys(stateOptions).length > 0) {
    phone.storedValues.set(STATE_KEY, JSON.stringify(createStoredState(stateOptions)));
  }
  return phone;
}

export function readStoredState(phone) {
  return JSON.parse(phone.storedValues.get(STATE_KEY));
}

export function readStoredItems(phone) {
  return readStoredState(phone).stockpile.items;
}

export async function listReminderTimes(phone) {
  return (await phone.reminders.listPending()).map((reminder) => reminder.fireAt);
}

/** Starts the app without screens, from the state that `phone` has stored. Needs fake timers. */
export async function startRuntime(phone) {
  const loadResult = await loadState(phone.services);
  expect(loadResult.status).toBe('loaded');
  const runtime = createAppRuntime(phone.services, loadResult.state, ENGLISH);
  const stopSubscribers = runtime.startSubscribers();
  await flushPromises();
  return { ...runtime, stopSubscribers };
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
