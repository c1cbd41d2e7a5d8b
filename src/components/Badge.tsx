import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '@/shared/colors';
import { radius, spacing, useColors } from '@/shared/theme';
import { Typography } from './Typography';

const BADGE_COLORS = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  inactive: { foreground: 'textSecondary', background: 'border' },
  positive: { foreground: 'primary', background: 'primaryContainer' },
  warning: { foreground: 'statusExpiring', background: 'statusExpiringContainer' },
  expiring: { foreground: 'onStatusExpiringBadge', background: 'statusExpiringBadge' },
  expired: { foreground: 'onStatusExpiredBadge', background: 'statusExpiredBadge' },
} satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

interface BadgeProps {
  label: string;
  tone?: keyof typeof BADGE_COLORS;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = BADGE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Typography variant="captionBold" tone={foreground} isDense>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.full },
});
