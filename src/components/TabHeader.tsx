import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentColumn, size, spacing } from '@/shared/theme';
import { Typography } from './Typography';

/** The large title of a tab. `children` are its icon buttons. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.header}>
      <Typography role="heading" variant="display" style={styles.title}>
        {title}
      </Typography>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumn, flexDirection: 'row', alignItems: 'center', minHeight: size.header },
  title: { flex: 1, marginLeft: spacing.xs },
  actions: { flexDirection: 'row', marginRight: -spacing.sm },
});
