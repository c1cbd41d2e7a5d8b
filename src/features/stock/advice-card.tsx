import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MascotCard } from '@/components/MascotCard';
import { getDaysLeft } from '@/domain/calendar-date';
import type { Item } from '@/domain/item';
import { countUnitsToReplace } from '@/domain/restock';
import { getStockAdvice } from '@/domain/stock-advice';
import { useFormatters } from '@/shared/i18n/localization-context';
import { useOpenItem } from '@/shared/use-open-item';
import { useAppState } from '@/store/store-context';

export function AdviceCard({ sortedItems }: { sortedItems: Item[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const router = useRouter();
  const openItem = useOpenItem();
  const today = useAppState((state) => state.today);
  const advice = getStockAdvice(sortedItems, today);

  function openRestock(): void {
    router.navigate('/restock');
  }

  function openExpiredItems(items: Item[]): void {
    // Dismissed items are not on the Restock tab.
    const areAllDismissed = items.every((item) => countUnitsToReplace(item, today) === 0);
    if (areAllDismissed && items[0]) openItem(items[0]);
    else openRestock();
  }

  switch (advice.kind) {
    case 'useNext':
      return (
        <MascotCard
          mood="neutral"
          title={t('stock.advice.useNext', { name: advice.item.name })}
          message={
            advice.expiry === today
              ? t('stock.advice.expiresToday')
              : t('stock.advice.expiresIn', { count: getDaysLeft(advice.expiry, today) })
          }
          onPress={() => openItem(advice.item)}
        />
      );
    case 'expired':
      return (
        <MascotCard
          mood="worried"
          title={t('stock.advice.expired', { count: advice.items.length })}
          message={t('stock.advice.seeExpired')}
          onPress={() => openExpiredItems(advice.items)}
        />
      );
    case 'allInDate':
      return (
        <MascotCard
          mood="happy"
          title={t('stock.advice.allInDate')}
          message={t('stock.advice.nextExpiry', {
            name: advice.item.name,
            date: formatDate(advice.expiry),
          })}
          onPress={() => openItem(advice.item)}
        />
      );
    case 'nothingExpires':
      return (
        <MascotCard
          mood="happy"
          title={t('stock.advice.allInDate')}
          message={t('stock.advice.nothingExpires')}
        />
      );
    case 'allUsedUp':
      return (
        <MascotCard
          mood="shopping"
          title={t('stock.advice.allUsedUp')}
          message={t('stock.advice.seeRestock')}
          onPress={openRestock}
        />
      );
  }
}
