import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SheetHost } from '@/components/SheetHost';
import { useColors } from '@/shared/theme';
import { ReminderTapHandler } from './reminder-tap-handler';

const MODAL_ROUTES = ['item-editor', 'paywall', 'privacy', 'terms'];

export function RootNavigator(): ReactNode {
  const { background } = useColors();
  const isMotionReduced = useReducedMotion();

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <SheetHost>
        <Stack
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        >
          <Stack.Screen name="(tabs)" />
          {MODAL_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={{ presentation: 'fullScreenModal' }} />
          ))}
        </Stack>
      </SheetHost>
      <ReminderTapHandler />
    </ThemeProvider>
  );
}
