import type { CalendarDate } from '@/domain/calendar-date';
import type { Item } from '@/domain/item';
import { getExpiredLots, type Lot, sumQuantities } from '@/domain/lots';
import type { Localization } from '@/shared/i18n/localization';

export function describeStatus(
  { quantity, expiry }: Lot,
  today: CalendarDate,
  { t, formatters }: Localization,
): string {
  if (quantity === 0) return t('expiry.usedUp');
  if (expiry === null) return t('expiry.none');
  if (expiry === today) return t('stock.rowStatus.today');
  return t(expiry < today ? 'stock.rowStatus.expired' : 'stock.rowStatus.upcoming', {
    date: formatters.formatLongDate(expiry),
    daysLeft: formatters.formatDaysLeft(expiry, today),
  });
}

/** Describes how many units of an item with several lots the row's date applies to. */
export function describeLots({ lots }: Item, today: CalendarDate, { t }: Localization): string {
  const totalQuantity = sumQuantities(lots);
  const expiredQuantity = sumQuantities(getExpiredLots(lots, today));
  if (expiredQuantity > 0) {
    return t('stock.expiredSplit', {
      expiredQuantity,
      unexpiredQuantity: totalQuantity - expiredQuantity,
    });
  }
  const laterQuantity = sumQuantities(lots.slice(1));
  return t('stock.lotSplit', { firstQuantity: totalQuantity - laterQuantity, laterQuantity });
}
