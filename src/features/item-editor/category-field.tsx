import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/ButtonRow';
import { CategoryChips } from '@/components/CategoryChips';
import { FormField } from '@/components/FormField';
import { type Category, DEFAULT_UNITS } from '@/domain/item';
import { useIsStacked } from '@/shared/text-scale';
import type { ItemDraft } from './item-form';
import { useItemField } from './use-item-field';

export function CategoryField(): ReactNode {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<ItemDraft>();
  const { value: selectedCategory, onChange } = useItemField('category');
  const chipWidth = useIsStacked() ? '45%' : '30%';

  function selectCategory(category: Category): void {
    if (category === selectedCategory) return;
    // A unit that the user chose is kept.
    if (getValues('unit') === DEFAULT_UNITS[selectedCategory]) {
      setValue('unit', DEFAULT_UNITS[category]);
    }
    // Litres, meals and uses are not interchangeable.
    setValue('unitAmount', '');
    onChange(category);
  }

  return (
    <FormField label={t('editor.category')}>
      <ButtonRow>
        <CategoryChips
          selectedCategory={selectedCategory}
          flexBasis={chipWidth}
          onSelect={selectCategory}
        />
      </ButtonRow>
    </FormField>
  );
}
