import type { Services } from '@/services/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { BROWSER_RECOVERY_KEY, type FakeSettingsStore } from '../fake-settings';
import { createFakeReminders } from '../fakeReminders';
import { BrowserCalendar } from './calendar';
import { requestBrowserConfirmation } from './dialogs';
import { browserSharing } from './sharing';

/** Stand-ins for the device services that do nothing in a browser. */
export function createBrowserServices(settings: FakeSettingsStore): Partial<Services> {
  const { platform, shouldCalendarThrow } = settings.getState();
  return {
    platform,
    reminders: createFakeReminders(settings),
    sharing: browserSharing,
    datePicker: {
      kind: 'inline',
      Calendar: shouldCalendarThrow ? ThrowingCalendar : BrowserCalendar,
    },
    requestConfirmation: requestBrowserConfirmation,
    recoveryFile: {
      readText: () => AsyncStorage.getItem(BROWSER_RECOVERY_KEY),
      writeText: (text) => AsyncStorage.setItem(BROWSER_RECOVERY_KEY, text),
    },
    screenReader: {
      isEnabled: () => Promise.resolve(settings.getState().isScreenReaderEnabled),
      announceMessage: (message) => console.info(`Screen reader: ${message}`),
    },
    playSuccessHaptic: () => console.info('Haptic: success'),
    // Simulates a user who toggles the notification switch in the system settings.
    openSystemSettings() {
      settings.setState(({ permission }) => ({
        permission: permission === 'granted' ? 'denied' : 'granted',
      }));
      return Promise.resolve();
    },
  };
}

function ThrowingCalendar(): never {
  throw new Error('simulated render error: shouldCalendarThrow is true');
}
