import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '@/shared/theme';
import { CategoryTile, type CategoryTileProps } from './CategoryTile';
import { Typography } from './Typography';

interface ItemSummaryProps extends PropsWithChildren<Omit<CategoryTileProps, 'isLarge'>> {
  title: string;
  titleBadge?: ReactNode;
}

/** The leading part of a list row: the category tile, a title, and `children` below the title. */
export function ItemSummary({
  category,
  appearance,
  title,
  titleBadge,
  children,
}: ItemSummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      <CategoryTile category={category} appearance={appearance} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Typography
            variant="bodyBold"
            tone={appearance === 'inactive' ? 'textSecondary' : 'text'}
          >
            {title}
          </Typography>
          {titleBadge}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.row,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
