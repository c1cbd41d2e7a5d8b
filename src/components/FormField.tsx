import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/services/use-announcement';
import { spacing } from '@/shared/theme';
import { Typography } from './Typography';

interface FormFieldProps extends PropsWithChildren {
  label?: string;
  error?: string;
}

export function FormField({ label, error, children }: FormFieldProps): ReactNode {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {label && (
        <Typography variant="label" tone="textSecondary">
          {label}
        </Typography>
      )}
      {children}
      {error && (
        <Typography variant="small" tone="statusExpired">
          {error}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
