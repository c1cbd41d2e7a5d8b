import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Unit } from '@/domain/item';
import { type IntegerRange, parseIntegerInput } from '@/domain/number-input';
import { useServices } from '@/services/services-context';
import { MAX_DENSE_TEXT_SCALE } from '@/shared/text-scale';
import { fontFamily, spacing } from '@/shared/theme';
import { IconButton } from './IconButton';
import { type InputProps, TextField } from './TextField';
import { Typography } from './Typography';

interface NumberStepperProps extends Pick<InputProps, 'ref' | 'onFocus' | 'onBlur'> {
  label: string;
  /** The text of the field, which can be invalid while the user types. */
  value: string;
  range: IntegerRange;
  onChange: (text: string) => void;
  isLabelHidden?: boolean;
  unit?: Unit;
  error?: string;
}

export function NumberStepper({
  value,
  range,
  onChange,
  unit,
  ...fieldProps
}: NumberStepperProps): ReactNode {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { label } = fieldProps;
  const count = parseIntegerInput(value, { min: 0, max: Infinity }) ?? 0;

  function changeCount(difference: number): void {
    const text = String(Math.min(range.max, Math.max(range.min, count + difference)));
    onChange(text);
    screenReader.announceMessage(text);
  }

  return (
    <TextField
      {...fieldProps}
      value={value}
      onChangeText={onChange}
      inputMode="numeric"
      selectTextOnFocus
      maxFontSizeMultiplier={MAX_DENSE_TEXT_SCALE}
      style={[styles.input, unit && styles.inputWithUnit]}
      leading={
        <IconButton
          icon={Minus}
          accessibilityLabel={t('common.decrease', { label })}
          isDisabled={count <= range.min}
          onPress={() => changeCount(-1)}
        />
      }
      trailing={
        <>
          {unit && (
            <Typography variant="bodyBold" isDense style={styles.unit}>
              {t(`unitCounters.${unit}`, { count })}
            </Typography>
          )}
          <IconButton
            icon={Plus}
            accessibilityLabel={t('common.increase', { label })}
            isDisabled={count >= range.max}
            onPress={() => changeCount(1)}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: spacing.xs, fontFamily: fontFamily.bold, textAlign: 'center' },
  inputWithUnit: { textAlign: 'right' },
  unit: { flex: 1.3 },
});
