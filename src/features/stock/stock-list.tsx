import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, type CardSection } from '@/components/CardList';
import type { Item } from '@/domain/item';
import { buildStockSections, isUsedUp, type StockFilter } from '@/domain/stock-list';
import { useAppState } from '@/store/store-context';
import { StockRow } from './stock-row';

interface StockListProps {
  sortedItems: Item[];
  filter: StockFilter;
  isSearching: boolean;
  header: ReactNode;
  footer: ReactNode;
  onMarkUsed: (item: Item) => void;
}

export function StockList({
  sortedItems,
  filter,
  isSearching,
  header,
  footer,
  onMarkUsed,
}: StockListProps): ReactNode {
  const { t } = useTranslation();
  const today = useAppState((state) => state.today);
  const sections = buildStockSections(sortedItems, today).map(
    ({ urgency, items }): CardSection<Item> => ({
      innerTitle: t(`stock.sections.${urgency}`, { count: items.length }),
      tone: urgency === 'later' || items.every(isUsedUp) ? 'neutral' : urgency,
      rows: items,
    }),
  );

  return (
    <CardList
      sections={sections}
      getRowKey={(item) => item.id}
      renderRow={(item, { tone = 'neutral' }) => (
        <StockRow item={item} tone={tone} onMarkUsed={onMarkUsed} />
      )}
      scrollResetKey={filter}
      // Search results change with each keystroke, faster than rows can animate.
      isAnimated={!isSearching}
      header={header}
      footer={footer}
    />
  );
}
