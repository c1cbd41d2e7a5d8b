import { randomUUID } from 'node:crypto';
import type { Entitlement } from '@/domain/entitlement';
import type {
  ConfirmationRequest,
  LifecycleEvent,
  PickedFile,
  Services,
} from '@/services/services';
import { createFakeSettings, type FakeSettings, type FakeSettingsStore } from './fake-settings';
import { createFakeReminders, type FakeReminders } from './fakeReminders';
import { applyFakeSettings, type BaseServices } from './simulated-services';

/** An in-memory device for tests and benchmarks. It outlives a restart of the app. */
export class FakePhone {
  readonly settings: FakeSettingsStore;
  readonly reminders: FakeReminders;
  readonly services: Services;

  readonly storedValues = new Map<string, string>();
  recoveryText: string | null = null;
  clipboardText = '';
  fileToPick: PickedFile | null = null;
  confirmationAnswer = true;

  readonly sharedTexts: string[] = [];
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  readonly printedPages: string[] = [];
  readonly announcements: string[] = [];
  readonly confirmationRequests: ConfirmationRequest[] = [];
  hapticCount = 0;
  systemSettingsOpenCount = 0;

  private readonly lifecycleListeners = new Set<(event: LifecycleEvent) => void>();

  constructor(settingOverrides?: Partial<FakeSettings>, entitlement?: Entitlement) {
    this.settings = createFakeSettings(settingOverrides);
    this.reminders = createFakeReminders(this.settings);
    this.services = applyFakeSettings(this.createBaseServices(), this.settings, entitlement);
  }

  emitLifecycleEvent(event: LifecycleEvent): void {
    this.lifecycleListeners.forEach((listener) => listener(event));
  }

  /* eslint-disable @typescript-eslint/require-await -- Services is asynchronous, memory is not. */
  private createBaseServices(): BaseServices {
    return {
      platform: this.settings.getState().platform,
      reminders: this.reminders,
      storage: {
        getItem: async (key) => this.storedValues.get(key) ?? null,
        setItem: async (key, value) => void this.storedValues.set(key, value),
      },
      recoveryFile: {
        readText: async () => this.recoveryText,
        writeText: async (text) => void (this.recoveryText = text),
      },
      sharing: {
        shareText: async (text) => void this.sharedTexts.push(text),
        shareTextFile: async (fileName, text) => void this.sharedFiles.push({ fileName, text }),
        pickTextFile: async () => this.fileToPick,
        printHtml: async (html) => void this.printedPages.push(html),
      },
      clipboard: {
        readText: async () => this.clipboardText,
        writeText: async (text) => (this.clipboardText = text),
      },
      datePicker: {
        kind: 'dialog',
        openDialog: ({ value, onSelectDate }) => onSelectDate(value),
      },
      screenReader: {
        isEnabled: async () => this.settings.getState().isScreenReaderEnabled,
        announceMessage: (message) => this.announcements.push(message),
      },
      createId: () => randomUUID(),
      playSuccessHaptic: () => this.hapticCount++,
      openSystemSettings: async () => void this.systemSettingsOpenCount++,
      requestConfirmation: async (request) => {
        this.confirmationRequests.push(request);
        return this.confirmationAnswer;
      },
      subscribeToLifecycle: (listener) => {
        this.lifecycleListeners.add(listener);
        return () => this.lifecycleListeners.delete(listener);
      },
    };
  }
}
