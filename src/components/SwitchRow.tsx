import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { size, spacing, useColors } from '@/shared/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  icon?: LucideIcon;
}

/** The whole row is the control, because the native switch is smaller than a touch target. */
export function SwitchRow({ title, subtitle, isOn, onChange, icon }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={subtitle}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {icon && <Icon icon={icon} />}
      <View style={styles.text}>
        <Typography variant={icon ? 'body' : 'smallBold'}>{title}</Typography>
        <Typography variant="small" tone="textSecondary">
          {subtitle}
        </Typography>
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          trackColor={{ true: colors.primary, false: colors.controlBorder }}
          thumbColor={colors.switchThumb}
          ios_backgroundColor={colors.controlBorder}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.row,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
