import type { BillingService } from './billing';
import type { DatePicker } from './date-picker';
import type { Reminders } from './reminders';

export type Unsubscribe = () => void;

export type LifecycleEvent = 'foreground' | 'background';

interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface RecoveryFile {
  /** Resolves to `null` when the file does not exist. */
  readText: () => Promise<string | null>;
  writeText: (text: string) => Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  readText: () => Promise<string>;
}

/** The systems also resolve a share that the user cancelled, so success is never reported. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareTextFile: (fileName: string, text: string) => Promise<void>;
  /** Resolves to `null` when the user cancels. */
  pickTextFile: () => Promise<PickedFile | null>;
  /** Also resolves when the user cancels. */
  printHtml: (html: string) => Promise<void>;
}

interface Clipboard {
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<unknown>;
}

interface ScreenReader {
  isEnabled: () => Promise<boolean>;
  announceMessage: (message: string) => void;
}

/** A question before a destructive action. */
export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface Services {
  platform: 'ios' | 'android';
  storage: KeyValueStorage;
  recoveryFile: RecoveryFile;
  reminders: Reminders;
  billing: BillingService;
  sharing: Sharing;
  clipboard: Clipboard;
  datePicker: DatePicker;
  screenReader: ScreenReader;
  getNow: () => Date;
  createId: () => string;
  playSuccessHaptic: () => void;
  openSystemSettings: () => Promise<void>;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  subscribeToLifecycle: (listener: (event: LifecycleEvent) => void) => Unsubscribe;
  /** Calls `listener` with the current state and after each change. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe;
}
