import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { OptionSheet } from '@/components/OptionSheet';
import { TabHeader } from '@/components/TabHeader';
import { TextField } from '@/components/TextField';
import type { Item } from '@/domain/item';
import { groupItemsByLocation } from '@/domain/locations';
import type { StockFilter } from '@/domain/stock-list';
import { MAX_DENSE_TEXT_SCALE } from '@/shared/text-scale';
import { contentColumn, spacing } from '@/shared/theme';

interface StockHeaderProps {
  items: Item[];
  filter: StockFilter;
  isSearching: boolean;
  onChangeFilter: (changes: Partial<StockFilter>) => void;
  onChangeSearching: (isSearching: boolean) => void;
}

export function StockHeader({
  items,
  filter,
  isSearching,
  onChangeFilter,
  onChangeSearching,
}: StockHeaderProps): ReactNode {
  const { t } = useTranslation();
  const [isLocationSheetOpen, setIsLocationSheetOpen] = useState(false);

  function closeSearch(): void {
    onChangeFilter({ query: '' });
    onChangeSearching(false);
  }

  if (isSearching) {
    return (
      <View style={styles.search}>
        <TextField
          label={t('stock.search')}
          isLabelHidden
          placeholder={t('stock.searchPlaceholder')}
          value={filter.query}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          maxFontSizeMultiplier={MAX_DENSE_TEXT_SCALE}
          onChangeText={(query) => onChangeFilter({ query })}
          trailing={
            <IconButton
              icon={X}
              accessibilityLabel={t('stock.closeSearch')}
              onPress={closeSearch}
            />
          }
        />
      </View>
    );
  }

  return (
    <TabHeader title={t('tabs.stock')}>
      <IconButton
        icon={Search}
        accessibilityLabel={t('stock.search')}
        onPress={() => onChangeSearching(true)}
      />
      {items.some((item) => item.location !== '') && (
        <IconButton
          icon={MapPin}
          accessibilityLabel={t('stock.filterByLocation')}
          onPress={() => setIsLocationSheetOpen(true)}
        />
      )}
      {isLocationSheetOpen && (
        <OptionSheet
          title={t('stock.filterByLocation')}
          options={[{ location: null, items }, ...groupItemsByLocation(items)].map((group) => ({
            value: group.location,
            label:
              group.location === null
                ? t('stock.allLocations')
                : group.location || t('common.noLocation'),
            detail: t('common.items', { count: group.items.length }),
          }))}
          selectedValue={filter.location}
          onSelect={(location) => onChangeFilter({ location })}
          onClose={() => setIsLocationSheetOpen(false)}
        />
      )}
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  search: { ...contentColumn, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
