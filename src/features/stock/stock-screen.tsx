import { useRouter } from 'expo-router';
import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TabHeader } from '@/components/TabHeader';
import { UsedSheet } from '@/components/UsedSheet';
import type { Item } from '@/domain/item';
import {
  EMPTY_STOCK_FILTER,
  filterItems,
  sortItems,
  type StockFilter,
  warmSearchCache,
} from '@/domain/stock-list';
import { useBackButton } from '@/shared/use-back-button';
import { useAppState } from '@/store/store-context';
import { AddButton } from './add-button';
import { AdviceCard } from './advice-card';
import { EmptyStock } from './empty-stock';
import { FilterChips } from './filter-chips';
import { PermissionBanner } from './permission-banner';
import { StockHeader } from './stock-header';
import { StockList } from './stock-list';

export function StockScreen(): ReactNode {
  const { t } = useTranslation();
  const items = useAppState((state) => state.stored.stockpile.items);
  if (items.length > 0) return <StockedScreen sortedItems={sortItems(items)} />;

  return (
    <ScreenLayout isTab header={<TabHeader title={t('tabs.stock')} />}>
      <PermissionBanner />
      <EmptyStock />
    </ScreenLayout>
  );
}

function StockedScreen({ sortedItems }: { sortedItems: Item[] }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [filter, setFilter] = useState(EMPTY_STOCK_FILTER);
  const [isSearching, setIsSearching] = useState(false);
  const [usedItem, setUsedItem] = useState<Item | null>(null);
  // A keystroke renders first, and the filtered list follows.
  const deferredFilter = useDeferredValue(filter);
  const visibleItems = filterItems(sortedItems, deferredFilter);

  useEffect(() => {
    if (isSearching) warmSearchCache(sortedItems);
  }, [isSearching, sortedItems]);

  function updateFilter(changes: Partial<StockFilter>): void {
    setFilter((currentFilter) => ({ ...currentFilter, ...changes }));
  }

  function clearFilter(): void {
    setFilter(EMPTY_STOCK_FILTER);
    setIsSearching(false);
  }

  useBackButton(isSearching, clearFilter);

  function openEditor(): void {
    // An active filter could hide the new item.
    clearFilter();
    router.navigate('/item-editor');
  }

  return (
    <ScreenLayout
      isTab
      hasList
      header={
        <StockHeader
          items={sortedItems}
          filter={filter}
          isSearching={isSearching}
          onChangeFilter={updateFilter}
          onChangeSearching={setIsSearching}
        />
      }
      floatingButton={<AddButton onPress={openEditor} />}
    >
      <StockList
        sortedItems={visibleItems}
        filter={deferredFilter}
        isSearching={isSearching}
        onMarkUsed={setUsedItem}
        header={
          <>
            {!isSearching && <PermissionBanner />}
            {!isSearching && <AdviceCard sortedItems={sortedItems} />}
            <FilterChips
              category={filter.category}
              location={filter.location}
              onChange={updateFilter}
            />
          </>
        }
        footer={
          visibleItems.length === 0 && (
            <EmptyState
              scene="search"
              title={t('stock.noMatch.title')}
              message={t('stock.noMatch.message')}
              isCompact
            >
              <Button variant="text" label={t('stock.noMatch.clear')} onPress={clearFilter} />
            </EmptyState>
          )
        }
      />
      {usedItem && <UsedSheet item={usedItem} onClose={() => setUsedItem(null)} />}
    </ScreenLayout>
  );
}
