import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FACT_SEPARATOR } from '@/shared/i18n/formatters';
import { Typography } from './Typography';

const SEPARATOR_WIDTH = 10;

/** A line of short facts that wraps between the facts, so that a date stays on one line. */
export function FactList({ facts }: { facts: string[] }): ReactNode {
  return (
    <View style={styles.clip}>
      <View style={styles.list}>
        {facts.map((fact, index) => (
          <View key={index} style={styles.fact}>
            <Typography
              aria-hidden
              variant="small"
              tone="textSecondary"
              isCentered
              style={styles.separator}
            >
              {FACT_SEPARATOR}
            </Typography>
            <Typography variant="small" tone="textSecondary">
              {fact}
            </Typography>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  // Every fact has a leading separator. The negative margin clips it at the start of a line.
  list: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -SEPARATOR_WIDTH },
  fact: { flexDirection: 'row', flexShrink: 1 },
  separator: { width: SEPARATOR_WIDTH, flexShrink: 0 },
});
