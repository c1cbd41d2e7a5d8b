import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorToken } from '@/shared/colors';
import { radius, size, spacing, useColors } from '@/shared/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type ButtonVariant = 'filled' | 'outlined' | 'destructive' | 'tonal' | 'text';

interface VariantStyle {
  foreground: ColorToken;
  background?: ColorToken;
  size: 'regular' | 'compact' | 'inline';
  hasBorder?: boolean;
}

const VARIANT_STYLES: Record<ButtonVariant, VariantStyle> = {
  filled: { foreground: 'onPrimary', background: 'primary', size: 'regular' },
  outlined: { foreground: 'primary', background: 'surface', size: 'regular', hasBorder: true },
  destructive: {
    foreground: 'statusExpired',
    background: 'surface',
    size: 'regular',
    hasBorder: true,
  },
  tonal: { foreground: 'primary', background: 'primaryContainer', size: 'compact' },
  text: { foreground: 'primary', size: 'inline' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** The button's share of the free width in a `ButtonRow`. */
  flexGrow?: number;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  accessibilityLabel,
  isDisabled,
  isBusy,
  flexGrow,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const variantStyle = VARIANT_STYLES[variant];
  const { foreground, background } = variantStyle;
  const isRegular = variantStyle.size === 'regular';
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={variantStyle.size === 'compact' ? spacing.xs : undefined}
      onPress={onPress}
      style={[
        styles.button,
        styles[variantStyle.size],
        { flexGrow, backgroundColor: background && colors[background] },
        variantStyle.hasBorder && { borderWidth: 1, borderColor: colors.controlBorder },
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && <Icon icon={icon} tone={foreground} size={18} />}
      <Typography
        variant={isRegular ? 'bodyBold' : 'smallBold'}
        tone={foreground}
        isCentered
        isDense
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  regular: { minHeight: size.control, paddingHorizontal: spacing.lg, gap: spacing.sm },
  compact: { minHeight: size.chip, paddingHorizontal: spacing.md, gap: spacing.xs },
  inline: { minHeight: size.touchTarget, paddingHorizontal: spacing.sm, gap: spacing.xs },
});
