import { createStore, type StoreApi } from 'zustand/vanilla';
import { type CalendarDate, toCalendarDate } from '@/domain/calendar-date';
import { MAX_STATE_BYTES, serializeState } from '@/domain/state-serialization';
import type { ChangeContext, Stockpile } from '@/domain/stockpile';
import type { StoredState } from '@/domain/stored-state';
import type { ReminderPermission } from '@/services/reminders';
import type { Services } from '@/services/services';
import type { Localization } from '@/shared/i18n/localization';

/** In the order in which their failures matter to the user. */
export const BACKGROUND_TASKS = ['save', 'reminders', 'recoveryCopy'] as const;

export type BackgroundTask = (typeof BACKGROUND_TASKS)[number];

/** The content of the snackbar. */
export interface Notice {
  message: string;
  /** The notice stays hidden until this revision is saved, so it never reports an unsaved change. */
  revision: number;
  /** The stockpile that Undo restores. */
  undoStockpile?: Stockpile;
}

export interface AppState {
  stored: StoredState;
  /** `stored` as JSON. */
  serializedState: string;
  /** Increases with every change of `stored`. */
  revision: number;
  savedRevision: number;
  /** The time of the last launch, foreground or midnight refresh. */
  refreshedAt: Date;
  today: CalendarDate;
  localization: Localization;
  /** `null` until the first permission query resolves. */
  permission: ReminderPermission | null;
  notice: Notice | null;
  /** The retry function of each background task whose last run failed. */
  failedTasks: Partial<Record<BackgroundTask, () => void>>;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(
  stored: StoredState,
  localization: Localization,
  now: Date,
): AppStore {
  return createStore<AppState>(() => ({
    stored,
    serializedState: serializeState(stored).text,
    revision: 0,
    savedRevision: 0,
    refreshedAt: now,
    today: toCalendarDate(now),
    localization,
    permission: null,
    notice: null,
    failedTasks: {},
  }));
}

/** The only writer of `stored`. Returns false, with a notice, if the state would grow too large. */
export function commitChanges(store: AppStore, changes: Partial<StoredState>): boolean {
  const state = store.getState();
  const stored = { ...state.stored, ...changes };
  const { text: serializedState, byteCount } = serializeState(stored);
  if (serializedState === state.serializedState) return true;

  if (byteCount > MAX_STATE_BYTES) {
    showNotice(store, state.localization.t('notices.storageFull'));
    return false;
  }
  store.setState({ stored, serializedState, revision: state.revision + 1 });
  return true;
}

/** Shows `message` immediately, without waiting for a save. */
export function showNotice(store: AppStore, message: string): void {
  store.setState({ notice: { message, revision: 0 } });
}

export function selectVisibleNotice({ notice, savedRevision }: AppState): Notice | null {
  return notice && notice.revision <= savedRevision ? notice : null;
}

export function createChangeContext(store: AppStore, services: Services): ChangeContext {
  const { deviceId } = store.getState().stored;
  return { now: services.getNow(), deviceId, createId: services.createId };
}
