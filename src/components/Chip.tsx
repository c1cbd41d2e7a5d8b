import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { radius, size, spacing, useColors } from '@/shared/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio';
  icon?: LucideIcon;
  accessibilityLabel?: string;
  isSelected?: boolean;
  /** Makes the chip grow from this width to fill its row. */
  flexBasis?: ViewStyle['flexBasis'];
}

export function Chip({
  label,
  onPress,
  role = 'button',
  icon,
  accessibilityLabel,
  isSelected,
  flexBasis,
}: ChipProps): ReactNode {
  const colors = useColors();
  const tone = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      aria-selected={role === 'button' ? isSelected : undefined}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[
        styles.chip,
        flexBasis !== undefined && [styles.growing, { flexBasis }],
        isSelected
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {icon && <Icon icon={icon} tone={tone} size={16} />}
      <Typography variant="smallBold" tone={tone} isCentered isDense>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: size.chip,
    maxWidth: '100%',
    minHeight: size.chip,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  growing: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
