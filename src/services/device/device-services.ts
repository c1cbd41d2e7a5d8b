import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo, AppState, Platform } from 'react-native';
import { getCatalog } from '@/shared/i18n/localization';
import type { LifecycleEvent, Services, Unsubscribe } from '../services';
import { requestConfirmation } from './confirmation';
import { createConnectivitySubscriber } from './connectivity';
import { deviceDatePicker } from './date-picker';
import { deviceRecoveryFile } from './recovery-file';
import { createDeviceReminders } from './reminders';
import { deviceSharing } from './sharing';
import { createStoreBilling } from './store-billing';

export function createDeviceServices(): Services {
  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    storage: AsyncStorage,
    recoveryFile: deviceRecoveryFile,
    reminders: createDeviceReminders(() => getCatalog(getLocales()).reminders.channelName),
    billing: createStoreBilling(),
    sharing: deviceSharing,
    clipboard: { readText: getStringAsync, writeText: setStringAsync },
    datePicker: deviceDatePicker,
    screenReader: {
      isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
      announceMessage: (message) =>
        AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    },
    getNow: () => new Date(),
    createId: randomUUID,
    playSuccessHaptic: () => void notificationAsync(NotificationFeedbackType.Success),
    openSystemSettings: openSettings,
    requestConfirmation,
    subscribeToLifecycle,
    subscribeToConnectivity: createConnectivitySubscriber(),
  };
}

function subscribeToLifecycle(listener: (event: LifecycleEvent) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener('foreground');
    if (state === 'background') listener('background');
  });
  return () => subscription.remove();
}
