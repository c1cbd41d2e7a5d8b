export interface ReminderPermission {
  isGranted: boolean;
  /** False when only the system settings can grant the permission. */
  canAskAgain: boolean;
}

export interface PendingReminder {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

/** Local notifications. */
export interface Reminders {
  requestPermission: () => Promise<ReminderPermission>;
  getPermission: () => Promise<ReminderPermission>;
  /** Replaces a pending reminder with the same `id`. Returns nothing without the permission. */
  schedule: (
    id: string,
    date: Date,
    title: string,
    body: string,
    itemId?: string,
  ) => Promise<string | undefined>;
  cancel: (ids: string[]) => Promise<void>;
  listPending: () => Promise<PendingReminder[]>;
  /** Reports each tap once, including the tap that launched the app. Returns the unsubscriber. */
  subscribeToTaps: (listener: (itemId: string | undefined) => void) => () => void;
}
