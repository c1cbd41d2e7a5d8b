import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_STYLES } from '@/components/CategoryTile';
import { Chip } from '@/components/Chip';
import { ChipScroller } from '@/components/ChipScroller';
import { CATEGORIES } from '@/domain/item';
import type { StockFilter } from '@/domain/stock-list';

interface FilterChipsProps extends Pick<StockFilter, 'category' | 'location'> {
  onChange: (changes: Partial<StockFilter>) => void;
}

export function FilterChips({
  category: selectedCategory,
  location,
  onChange,
}: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const locationName = location || t('common.noLocation');
  return (
    <ChipScroller>
      {location !== null && (
        <Chip
          icon={X}
          label={locationName}
          accessibilityLabel={t('stock.clearLocation', { location: locationName })}
          isSelected
          onPress={() => onChange({ location: null })}
        />
      )}
      <Chip
        role="radio"
        label={t('stock.allCategories')}
        isSelected={selectedCategory === null}
        onPress={() => onChange({ category: null })}
      />
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          role="radio"
          icon={CATEGORY_STYLES[category].icon}
          label={t(`categories.${category}`)}
          isSelected={selectedCategory === category}
          onPress={() => onChange({ category })}
        />
      ))}
    </ChipScroller>
  );
}
