import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, spacing, useColors } from '@/shared/theme';
import { ModalSheet } from './ModalSheet';
import { RadioIcon } from './RadioIcon';
import { SheetHeader } from './SheetHeader';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface OptionSheetProps<Value> {
  title: string;
  options: { value: Value; label: string; detail?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends string | null>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <ModalSheet onClose={onClose}>
      <SheetHeader title={title} onClose={onClose} />
      <View role="radiogroup">
        {options.map(({ value, label, detail }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={JSON.stringify(value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                onSelect(value);
                onClose();
              }}
              style={[styles.option, isSelected && { backgroundColor: colors.primaryContainer }]}
            >
              <RadioIcon isSelected={isSelected} />
              <Typography variant={isSelected ? 'bodyBold' : 'body'} style={styles.label}>
                {label}
              </Typography>
              {detail && (
                <Typography variant="small" tone="textSecondary" isDense>
                  {detail}
                </Typography>
              )}
            </Touchable>
          );
        })}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.control,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  label: { flex: 1 },
});
