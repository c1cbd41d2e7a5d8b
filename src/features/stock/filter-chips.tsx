import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ButtonRow } from '@/components/ButtonRow';
import { CategoryChips } from '@/components/CategoryChips';
import { Chip } from '@/components/Chip';
import { ChipScroller } from '@/components/ChipScroller';
import type { StockFilter } from '@/domain/stock-list';
import { size } from '@/shared/theme';

interface FilterChipsProps extends Pick<StockFilter, 'category' | 'location'> {
  onChange: (changes: Partial<StockFilter>) => void;
}

export function FilterChips({
  category: selectedCategory,
  location,
  onChange,
}: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  // On a tablet the line would end away from the screen edge, with no sign that it scrolls.
  const ChipContainer = useWindowDimensions().width > size.content ? ButtonRow : ChipScroller;
  const locationName = location || t('common.noLocation');
  return (
    <ChipContainer>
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
      <CategoryChips
        selectedCategory={selectedCategory}
        onSelect={(category) => onChange({ category })}
      />
    </ChipContainer>
  );
}
