import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/EmptyState';
import { contentColumn, spacing, useColors } from '@/shared/theme';

const SCENES = {
  readFailed: 'search',
  corrupt: 'warning',
  crash: 'warning',
  recovery: 'recovery',
  unsupportedVersion: 'recovery',
} as const;

/** A full-screen message that needs neither the store nor the router. */
export function StartupMessage({
  kind,
  children,
}: PropsWithChildren<{ kind: keyof typeof SCENES }>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <SafeAreaProvider style={{ backgroundColor: colors.background }}>
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            scene={SCENES[kind]}
            title={t(`startup.${kind}.title`)}
            message={t(`startup.${kind}.message`)}
          >
            {children}
          </EmptyState>
        </ScrollView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { ...contentColumn, flexGrow: 1, paddingTop: spacing.lg },
});
