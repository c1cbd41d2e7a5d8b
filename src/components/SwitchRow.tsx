import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { LAYOUT_ANIMATION } from '@/shared/motion';
import { radius, size, spacing, useColors } from '@/shared/theme';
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

/** A switch whose touch target is the whole row. */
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
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          { backgroundColor: isOn ? colors.primary : colors.controlBorder },
        ]}
      >
        <Animated.View
          layout={LAYOUT_ANIMATION}
          style={[styles.thumb, { backgroundColor: colors.onPrimary }]}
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
  track: { width: size.control, padding: 3, borderRadius: radius.full },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: radius.full },
});
