import { act, render, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { AppRoot } from '@/bootstrap/app-root';
import { NOW } from './factories';
import { createPhone } from './phone';

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  setDeviceLocale('en', 'US');
});

export function setDeviceLocale(languageCode, regionCode) {
  useLocales.mockReturnValue([{ languageCode, regionCode }]);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes on a fake phone, opens `path`, and returns the phone. */
export async function renderApp({ path, phone, settings, ...stateOptions } = {}) {
  phone ??= createPhone({ settings: { platform: Platform.OS, ...settings }, ...stateOptions });
  await render(<AppRoot services={phone.services} />);
  await advanceTime(0);
  if (path) await openPath(path);
  return phone;
}

export async function openPath(path) {
  await act(() => router.navigate(path));
  await advanceTime(0);
}

/** Closes the running app and starts it on `phone`. */
export async function restartApp(phone, path) {
  await screen.unmount();
  await renderApp({ phone, path });
}

export async function changeSettings(phone, settings) {
  await act(() => phone.settings.setState(settings));
  await advanceTime(0);
}

export async function emitLifecycleEvent(phone, event) {
  await act(() => phone.emitLifecycleEvent(event));
  await advanceTime(0);
}
