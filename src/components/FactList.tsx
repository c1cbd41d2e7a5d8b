import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FACT_SEPARATOR } from '@/shared/i18n/formatters';
import { Typography } from './Typography';

/** A line of short facts that wraps between the facts, so that a date stays on one line. */
export function FactList({ facts }: { facts: string[] }): ReactNode {
  return (
    <View style={styles.list}>
      {facts.map((fact, index) => (
        <Typography key={index} variant="small" tone="textSecondary">
          {index < facts.length - 1 ? fact + FACT_SEPARATOR : fact}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap' },
});
