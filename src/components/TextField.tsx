import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactNode, type Ref, useContext, useState } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
} from 'react-native';
import { MAX_TEXT_SCALE } from '@/shared/text-scale';
import { radius, size, spacing, textStyles, useColors } from '@/shared/theme';
import { FormField } from './FormField';
import { IsInSheetContext } from './ModalSheet';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
}

interface TextFieldProps extends InputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  /** Marks the field when the screen shows the error elsewhere. */
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  isInvalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const Input = (
    useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<InputProps>;
  const validBorderColor = isFocused ? colors.primary : colors.controlBorder;
  const borderColor = error || isInvalid ? colors.statusExpired : validBorderColor;

  return (
    <FormField label={isLabelHidden ? undefined : label} error={error}>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          { backgroundColor: colors.surface, borderColor },
        ]}
      >
        {leading}
        <Input
          {...inputProps}
          aria-label={label}
          accessibilityHint={error}
          maxFontSizeMultiplier={inputProps.maxFontSizeMultiplier ?? MAX_TEXT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: colors.text },
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {trailing}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  // padding + borderWidth is constant, so that focus does not move the content.
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  focused: { padding: 0, borderWidth: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  multiline: {
    minHeight: 88,
    maxHeight: 176,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
