import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { type CalendarDate, getDaysLeft } from '@/domain/calendar-date';
import type { DateOrder } from '@/domain/expiry-candidates';
import type { SupplyCategory, Unit } from '@/domain/item';
import type { Expiry } from '@/domain/lots';
import type { LocaleSettings } from './device-locale';

export const FACT_SEPARATOR = '·';

type DateFormatter = (date: CalendarDate) => string;

export interface Formatters {
  dateOrder: DateOrder;
  /** Mar 31, 2027 */
  formatDate: DateFormatter;
  /** March 31, 2027 */
  formatLongDate: DateFormatter;
  /** March 2027 */
  formatMonth: DateFormatter;
  /** M, or 3 in Japanese */
  formatMonthInitial: DateFormatter;
  formatExpiry: (expiry: Expiry) => string;
  /** 10 days, Today, or 3 days ago */
  formatDaysLeft: (expiry: CalendarDate, today: CalendarDate) => string;
  /** 3 days, or under a day */
  formatCoverage: (coverageDays: number) => string;
  /** 6 bottles */
  formatQuantity: (quantity: number, unit: Unit) => string;
  /** 12 L, 6 meals or 50 uses */
  formatAmount: (amount: number, category: SupplyCategory) => string;
}

export function createFormatters(t: TFunction, settings: LocaleSettings): Formatters {
  const dateLocale = getDateLocale(settings);

  function createDateFormatter(options: Intl.DateTimeFormatOptions): DateFormatter {
    // A formatter keeps the time zone that it was created in. UTC is immune to a later change.
    const format = new Intl.DateTimeFormat(dateLocale, { ...options, timeZone: 'UTC' });
    return (date) => format.format(parseISO(`${date}T00:00:00Z`));
  }

  const formatDate = createDateFormatter({ year: 'numeric', month: 'short', day: 'numeric' });
  const formatNarrowMonth = createDateFormatter({ month: 'narrow' });
  const formatExpiry = (expiry: Expiry): string =>
    expiry === null ? t('expiry.none') : formatDate(expiry);
  return {
    dateOrder: settings.dateOrder,
    formatDate,
    formatLongDate: createDateFormatter({ year: 'numeric', month: 'long', day: 'numeric' }),
    formatMonth: createDateFormatter({ year: 'numeric', month: 'long' }),
    formatMonthInitial: (date) => formatNarrowMonth(date).replace('月', ''),
    formatExpiry,
    formatDaysLeft(expiry, today) {
      const daysLeft = getDaysLeft(expiry, today);
      if (daysLeft === 0) return t('expiry.today');
      return t(daysLeft > 0 ? 'expiry.daysLeft' : 'expiry.daysAgo', { count: Math.abs(daysLeft) });
    },
    formatQuantity: (count, unit) =>
      t('common.quantity', { quantity: count, unit: t(`unitCounters.${unit}`, { count }) }),
    formatCoverage: (count) =>
      count === 0 ? t('common.underOneDay') : t('common.coverage', { count }),
    formatAmount: (count, category) => t(`amounts.${category}`, { count }),
  };
}

/** Joins the facts of one line, such as a quantity and a date. Empty parts are omitted. */
export function joinFacts(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(` ${FACT_SEPARATOR} `);
}

/** Month names follow the app's language, and the order of day and month follows the region. */
function getDateLocale({ language, dateOrder }: LocaleSettings): string {
  if (language === 'ja') return 'ja-JP';
  return dateOrder === 'dmy' ? 'en-GB' : 'en-US';
}
