import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { MascotCard } from '@/components/MascotCard';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TabHeader } from '@/components/TabHeader';
import { computeSupplyMeters } from '@/domain/preparedness';
import { buildRestockList, type RestockListRow } from '@/domain/restock';
import { computeShortfalls } from '@/domain/shortfall';
import { useServices } from '@/services/services-context';
import { useLocalization } from '@/shared/i18n/localization-context';
import { useAppState } from '@/store/store-context';
import { useDeviceAction } from '@/store/use-device-action';
import { BoughtSheet } from './bought-sheet';
import { RestockRow } from './restock-row';
import { buildShoppingListText } from './shopping-list-text';
import { ShortfallCard } from './shortfall-card';

export function RestockScreen(): ReactNode {
  const localization = useLocalization();
  const { sharing } = useServices();
  const stockpile = useAppState((state) => state.stored.stockpile);
  const household = useAppState((state) => state.stored.household);
  const today = useAppState((state) => state.today);
  const [boughtRow, setBoughtRow] = useState<RestockListRow | null>(null);

  const { t } = localization;
  const rows = buildRestockList(stockpile);
  const shortfalls = household.configured
    ? computeShortfalls(stockpile, computeSupplyMeters(stockpile.items, household, today))
    : [];
  const shareList = useDeviceAction(
    () => sharing.shareText(buildShoppingListText(rows, shortfalls, household, localization)),
    t('share.failed'),
  );

  const hasShortfalls = shortfalls.length > 0;
  const shortfallCard = hasShortfalls && (
    <ShortfallCard shortfalls={shortfalls} targetDays={household.targetDays} />
  );
  return (
    <ScreenLayout
      isTab
      hasList={rows.length > 0}
      header={
        <TabHeader title={t('tabs.restock')}>
          {(rows.length > 0 || hasShortfalls) && (
            <IconButton
              icon={Share}
              accessibilityLabel={t('restock.shareList')}
              onPress={shareList}
            />
          )}
        </TabHeader>
      }
    >
      {rows.length > 0 ? (
        <CardList
          sections={[{ rows }]}
          getRowKey={(row) => row.entry.id}
          renderRow={({ item, entry }) => (
            <RestockRow item={item} entry={entry} onMarkBought={setBoughtRow} />
          )}
          header={
            <MascotCard
              mood="shopping"
              title={t('restock.count', { count: rows.length })}
              message={t('restock.hint')}
            />
          }
          footer={shortfallCard}
        />
      ) : (
        <>
          <EmptyState
            scene={hasShortfalls ? 'basket' : 'checkedBasket'}
            title={t('restock.emptyTitle')}
            message={t('restock.emptyMessage')}
            isCompact={hasShortfalls}
          />
          {shortfallCard}
        </>
      )}
      {boughtRow && <BoughtSheet {...boughtRow} onClose={() => setBoughtRow(null)} />}
    </ScreenLayout>
  );
}
