import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { FakeSettings } from '../fake-settings';

/** In a browser, expo-router always provides zero insets. This replaces them with a phone's. */
export function overrideSafeAreaInsets(verticalInsets: FakeSettings['insets']): void {
  const insets = { ...verticalInsets, left: 0, right: 0 };

  function Provider({ children }: PropsWithChildren): ReactNode {
    return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
  }

  Object.assign(SafeAreaInsetsContext, { Provider });
}
