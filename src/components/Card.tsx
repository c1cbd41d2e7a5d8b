import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors } from '@/shared/theme';
import { SectionTitle } from './SectionTitle';

interface CardProps extends PropsWithChildren {
  /** Shown above the card. */
  title?: string;
  /** `rows` separates the children with dividers. `padded` insets them. */
  layout?: 'rows' | 'padded';
}

export function Card({ title, layout = 'rows', children }: CardProps): ReactNode {
  const { surface: backgroundColor, border: borderColor } = useColors();
  return (
    <View>
      {title && <SectionTitle title={title} />}
      <View style={[styles.card, { backgroundColor, borderColor }]}>
        <View style={styles[layout]}>
          {layout === 'padded'
            ? children
            : Children.map(
                children,
                (row) => row && <View style={[styles.row, { borderColor }]}>{row}</View>,
              )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.sm },
  // The negative margin clips the divider of the first row.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1 },
});
