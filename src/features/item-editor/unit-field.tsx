import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormField } from '@/components/FormField';
import { Icon } from '@/components/Icon';
import { OptionSheet } from '@/components/OptionSheet';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { UNITS } from '@/domain/item';
import { radius, size, spacing, useColors } from '@/shared/theme';
import { useItemField } from './use-item-field';

export function UnitField(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { value, onChange } = useItemField('unit');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('editor.unit');
  const unitName = t(`unitNames.${value}`);

  return (
    <FormField label={label}>
      <Touchable
        role="button"
        aria-label={t('common.labeledValue', { label, value: unitName })}
        onPress={() => setIsSheetOpen(true)}
        style={[
          styles.select,
          { backgroundColor: colors.surface, borderColor: colors.controlBorder },
        ]}
      >
        <Typography isDense>{unitName}</Typography>
        <Icon icon={ChevronDown} tone="text" size={18} />
      </Touchable>
      {isSheetOpen && (
        <OptionSheet
          title={label}
          options={UNITS.map((unit) => ({ value: unit, label: t(`unitNames.${unit}`) }))}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: size.control,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
