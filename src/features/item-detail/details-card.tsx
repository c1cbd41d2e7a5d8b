import { useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { ListRow } from '@/components/ListRow';
import { toCalendarDate } from '@/domain/calendar-date';
import type { Item } from '@/domain/item';
import { findOpenEntry } from '@/domain/restock';
import { joinFacts } from '@/shared/i18n/formatters';
import { useFormatters } from '@/shared/i18n/localization-context';
import { useAppState } from '@/store/store-context';

export function DetailsCard({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const router = useRouter();
  const today = useAppState((state) => state.today);
  const openEntry = useAppState((state) => findOpenEntry(state.stored.stockpile, item.id));
  const hasLocation = item.location !== '';
  const hasNote = item.note !== '';

  function formatTimestamp(timestamp: string): string {
    const date = toCalendarDate(new Date(timestamp));
    return date === today ? t('detail.today') : formatDate(date);
  }

  return (
    <>
      {(hasLocation || hasNote || openEntry) && (
        <Card title={t('detail.details')}>
          {hasLocation && (
            <ListRow icon={MapPin} title={t('detail.location')} value={item.location} />
          )}
          {openEntry && (
            <ListRow
              icon={ShoppingBasket}
              title={t('detail.onRestockList')}
              value={t('detail.buyQuantity', { count: openEntry.quantityToBuy })}
              onPress={() => router.dismissTo('/restock')}
            />
          )}
          {hasNote && <ListRow icon={StickyNote} title={item.note} />}
        </Card>
      )}
      <Footnote
        text={joinFacts(
          t('detail.added', { date: formatTimestamp(item.createdAt) }),
          t('detail.updated', { date: formatTimestamp(item.updatedAt) }),
        )}
      />
    </>
  );
}
