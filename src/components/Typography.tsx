import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorToken } from '@/shared/colors';
import { MAX_DENSE_TEXT_SCALE, MAX_TEXT_SCALE } from '@/shared/text-scale';
import { textStyles, type TextVariant, useColors } from '@/shared/theme';

// Large headings stop growing here, so that one word still fits on a line.
const MAX_FONT_SIZE = 40;

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  tone?: ColorToken;
  isCentered?: boolean;
  /** Limits the growth of text inside a control that has little room. */
  isDense?: boolean;
}

export function Typography({
  variant = 'body',
  tone = 'text',
  isCentered,
  isDense,
  style,
  ...textProps
}: TypographyProps): ReactNode {
  const colors = useColors();
  const textStyle = textStyles[variant];
  const maxScale = isDense ? MAX_DENSE_TEXT_SCALE : MAX_TEXT_SCALE;
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={Math.min(maxScale, MAX_FONT_SIZE / textStyle.fontSize)}
      style={[
        styles.text,
        textStyle,
        { color: colors[tone] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
