import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { createLocalization } from '@/shared/i18n/localization';
import { LocalizationProvider } from '@/shared/i18n/localization-context';
import { useColors } from '@/shared/theme';
import { Startup } from './startup';

/** The root of both entry points. `children` are drawn above the app. */
export function AppRoot({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const { background } = useColors();
  const deviceLocales = useLocales();
  const localization = useMemo(() => createLocalization(deviceLocales), [deviceLocales]);

  // The native root view shows through during screen transitions.
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <ServicesContext value={services}>
      <LocalizationProvider localization={localization}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <Startup />
            {children}
          </KeyboardProvider>
        </GestureHandlerRootView>
      </LocalizationProvider>
    </ServicesContext>
  );
}
