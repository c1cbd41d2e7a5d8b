import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/services/use-announcement';
import type { ColorToken } from '@/shared/colors';
import { useIsStacked } from '@/shared/text-scale';
import { radius, spacing, useColors } from '@/shared/theme';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { Typography } from './Typography';

const BANNER_COLORS = {
  info: { icon: 'primary', title: 'text', background: 'surfaceMuted' },
  warning: {
    icon: 'statusExpiring',
    title: 'statusExpiring',
    background: 'statusExpiringContainer',
  },
  error: { icon: 'statusExpired', title: 'statusExpired', background: 'statusExpiredContainer' },
} satisfies Record<string, Record<string, ColorToken>>;

export type BannerTone = keyof typeof BANNER_COLORS;

interface BannerProps {
  tone: BannerTone;
  title: string;
  message: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  tone,
  title,
  message,
  icon = CircleAlert,
  action,
}: BannerProps): ReactNode {
  const colors = useColors();
  const isStacked = useIsStacked();
  const bannerColors = BANNER_COLORS[tone];
  useAnnouncement(tone === 'info' ? undefined : `${title}\n${message}`);

  const actionChip = action && <Chip label={action.label} onPress={action.onPress} />;
  return (
    <View style={[styles.banner, { backgroundColor: colors[bannerColors.background] }]}>
      <View style={styles.row}>
        <Icon icon={icon} tone={bannerColors.icon} />
        <View accessible style={styles.text}>
          <Typography variant="smallBold" tone={bannerColors.title}>
            {title}
          </Typography>
          <Typography variant="small">{message}</Typography>
        </View>
        {!isStacked && actionChip}
      </View>
      {isStacked && actionChip}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
