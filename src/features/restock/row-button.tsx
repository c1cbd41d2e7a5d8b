import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { useHasLargeText } from '@/shared/text-scale';
import { spacing } from '@/shared/theme';

/** The button of a restock row: beside the text, or below it at a large text size. */
export function RowButton(props: ComponentProps<typeof Button>): ReactNode {
  return (
    <View style={useHasLargeText() ? styles.below : styles.beside}>
      <Button {...props} variant="tonal" />
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { paddingVertical: spacing.xs, paddingRight: spacing.md },
  below: { padding: spacing.md, paddingTop: spacing.xs },
});
