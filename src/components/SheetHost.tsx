import { PortalProvider } from '@gorhom/portal';
import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const SetIsSheetOpenContext = createContext<((isOpen: boolean) => void) | null>(null);

/**
 * Shows a `ModalSheet` above `children`, and hides `children` from screen readers meanwhile.
 * On iOS a modal route covers the root's host, so a modal route with a sheet needs its own.
 */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <PortalProvider>
      <View aria-hidden={isSheetOpen} collapsable={false} style={styles.content}>
        <SetIsSheetOpenContext value={setIsSheetOpen}>{children}</SetIsSheetOpenContext>
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
