import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '@/shared/colors';
import { spacing } from '@/shared/theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface IconTextProps {
  icon: LucideIcon;
  text: string;
  tone?: ColorToken;
}

export function IconText({ icon, text, tone }: IconTextProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon icon={icon} tone={tone} size={18} />
      <Typography variant="small" tone={tone}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
});
