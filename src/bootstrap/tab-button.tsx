import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { radius, size, spacing, useColors } from '@/shared/theme';

const MAX_BADGE_COUNT = 99;

interface TabButtonProps {
  icon: LucideIcon;
  label: string;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({
  icon,
  label,
  badgeCount,
  isSelected,
  onPress,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const tone = isSelected ? 'primary' : 'textSecondary';
  const badgeText = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount;
  return (
    <Touchable
      // iOS has no trait for a tab: VoiceOver expects buttons inside a tab bar.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={badgeCount > 0 ? t('tabs.withBadge', { label, count: badgeCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon icon={icon} tone={tone} size={24} />
      <Typography variant={isSelected ? 'captionBold' : 'caption'} tone={tone} isDense>
        {label}
      </Typography>
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.primary }]}>
          <Typography variant="captionBold" tone="onPrimary" isCentered isDense>
            {badgeText}
          </Typography>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    minWidth: size.row,
    minHeight: size.control,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '56%',
    minWidth: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
  },
});
