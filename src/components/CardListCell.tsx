import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { ColorToken } from '@/shared/colors';
import { ENTERING_ANIMATION, EXITING_ANIMATION } from '@/shared/motion';
import { radius, spacing, useColors } from '@/shared/theme';
import { SectionTitle } from './SectionTitle';
import { Typography } from './Typography';

export const CARD_COLORS = {
  neutral: { title: 'textSecondary', background: 'surface', border: 'border' },
  expiring: {
    title: 'statusExpiring',
    background: 'statusExpiringContainer',
    border: 'statusExpiringBorder',
  },
  expired: {
    title: 'statusExpired',
    background: 'statusExpiredContainer',
    border: 'statusExpiredBorder',
  },
} satisfies Record<string, Record<string, ColorToken>>;

export type CardTone = keyof typeof CARD_COLORS;

export interface CardAppearance {
  tone?: CardTone;
  /** Shown above the card. */
  outerTitle?: string;
  /** Shown inside the card, above its first row. */
  innerTitle?: string;
}

interface CardListCellProps extends PropsWithChildren<CardAppearance> {
  isFirst: boolean;
  isLast: boolean;
  isAnimated: boolean;
}

/** One row's slice of a card. Each row is its own list cell, so long cards are virtualized. */
export function CardListCell({
  tone = 'neutral',
  outerTitle,
  innerTitle,
  isFirst,
  isLast,
  isAnimated,
  children,
}: CardListCellProps): ReactNode {
  const colors = useColors();
  const { title, background, border } = CARD_COLORS[tone];
  return (
    <Animated.View
      {...(isAnimated && { entering: ENTERING_ANIMATION, exiting: EXITING_ANIMATION })}
    >
      {isFirst && outerTitle && <SectionTitle title={outerTitle} />}
      <View
        style={[
          styles.cell,
          isFirst && styles.first,
          isLast && styles.last,
          { backgroundColor: colors[background], borderColor: colors[border] },
        ]}
      >
        {isFirst && innerTitle && (
          <Typography role="heading" variant="label" tone={title} style={styles.innerTitle}>
            {innerTitle}
          </Typography>
        )}
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { borderWidth: 1, borderBottomWidth: 0, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  innerTitle: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
