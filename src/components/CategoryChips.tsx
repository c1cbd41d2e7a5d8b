import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES, type Category } from '@/domain/item';
import { CATEGORY_STYLES } from './CategoryTile';
import { Chip } from './Chip';

interface CategoryChipsProps extends Pick<ComponentProps<typeof Chip>, 'flexBasis'> {
  selectedCategory: Category | null;
  onSelect: (category: Category) => void;
}

export function CategoryChips({
  selectedCategory,
  onSelect,
  flexBasis,
}: CategoryChipsProps): ReactNode {
  const { t } = useTranslation();
  return CATEGORIES.map((category) => (
    <Chip
      key={category}
      role="radio"
      icon={CATEGORY_STYLES[category].icon}
      label={t(`categories.${category}`)}
      flexBasis={flexBasis}
      isSelected={category === selectedCategory}
      onPress={() => onSelect(category)}
    />
  ));
}
