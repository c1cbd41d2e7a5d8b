import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/shared/theme';
import { Typography } from './Typography';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Typography role="heading" variant="label" tone="textSecondary" style={styles.title}>
      {title}
    </Typography>
  );
}

const styles = StyleSheet.create({
  title: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
});
