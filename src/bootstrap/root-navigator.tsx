import { DefaultTheme, Stack, ThemeProvider, useRouter } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetHost } from '@/components/SheetHost';
import { useServices } from '@/services/services-context';
import { useColors } from '@/shared/theme';
import { useAppStore } from '@/store/store-context';

const MODAL_ROUTES = ['item-editor', 'paywall', 'privacy', 'terms'];

export function RootNavigator(): ReactNode {
  const { background } = useColors();
  const isMotionReduced = useReducedMotion();
  useReminderTaps();

  return (
    <SafeAreaProvider>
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
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

/** A tap opens the reminder's item, or the Stock tab if it names several or the item is gone. */
function useReminderTaps(): void {
  const { reminders } = useServices();
  const router = useRouter();
  const store = useAppStore();

  useEffect(
    () =>
      reminders.subscribeToTaps((itemId) => {
        const { items } = store.getState().stored.stockpile;
        if (items.some((item) => item.id === itemId))
          router.navigate({ pathname: '/item', params: { itemId } });
        else router.dismissTo('/');
      }),
    [reminders, router, store],
  );
}
