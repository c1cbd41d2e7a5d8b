import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { addCalendarDays, type CalendarDate, toCalendarDate } from './calendar-date';
import { groupByKey } from './collections';
import type { Item } from './item';
import { EXPIRY_WARNING_DAYS } from './stock-list';

// iOS keeps at most 64 pending notifications for an app.
const MAX_PENDING_REMINDERS = 60;
const REMINDER_HOUR = 9;
const STOCK_CHECK_DELAY_DAYS = 75;

export interface DatedLot {
  item: Item;
  quantity: number;
  expiry: CalendarDate;
}

/** The one notification of a morning. Without any lots, it is the stock check. */
export interface PlannedReminder {
  id: string;
  fireAt: Date;
  /** Lots that expire on the day of `fireAt`. */
  dueLots: DatedLot[];
  /** Lots that expire 30 days after `fireAt`. */
  warningLots: DatedLot[];
  /** True for the last reminder of a plan that was truncated at MAX_PENDING_REMINDERS. */
  isLastBeforeTruncation: boolean;
}

export interface ReminderPlanOptions {
  now: Date;
  includeStockCheck: boolean;
}

export function getReminderId(date: CalendarDate): string {
  return `reminder-${date}`;
}

export function hasReminderTimePassed(now: Date): boolean {
  return now.getHours() >= REMINDER_HOUR;
}

/** Returns the earliest date whose reminder time is after `now`. */
export function getFirstReminderDate(now: Date): CalendarDate {
  return addCalendarDays(toCalendarDate(now), hasReminderTimePassed(now) ? 1 : 0);
}

/** Lists the lots that have reminders: those with units and an expiry. */
export function listDatedLots(items: readonly Item[]): DatedLot[] {
  const datedLots: DatedLot[] = [];
  for (const item of items) {
    for (const { quantity, expiry } of item.lots) {
      if (quantity > 0 && expiry !== null) datedLots.push({ item, quantity, expiry });
    }
  }
  return datedLots;
}

export function buildReminderPlan(
  items: readonly Item[],
  { now, includeStockCheck }: ReminderPlanOptions,
): PlannedReminder[] {
  const lotsByExpiry = groupByKey(listDatedLots(items), (lot) => lot.expiry);
  const firstDate = getFirstReminderDate(now);
  const dueDates = [...lotsByExpiry.keys()].filter((expiry) => expiry >= firstDate).sort();

  // Date arithmetic is the slow step, so it runs only for the expiries that can enter the plan.
  const firstWarnedExpiry = addCalendarDays(firstDate, EXPIRY_WARNING_DAYS);
  const lotsByWarningDate = new Map(
    dueDates
      .filter((expiry) => expiry >= firstWarnedExpiry)
      .slice(0, MAX_PENDING_REMINDERS)
      .map((expiry) => [addCalendarDays(expiry, -EXPIRY_WARNING_DAYS), lotsByExpiry.get(expiry)]),
  );

  const dates = new Set([...dueDates, ...lotsByWarningDate.keys()]);
  const stockCheckDate = addCalendarDays(toCalendarDate(now), STOCK_CHECK_DELAY_DAYS);
  if (includeStockCheck && dueDates.some((date) => date > stockCheckDate)) {
    dates.add(stockCheckDate);
  }

  const isTruncated = dates.size > MAX_PENDING_REMINDERS;
  return [...dates]
    .sort()
    .slice(0, MAX_PENDING_REMINDERS)
    .map((date, index) => ({
      id: getReminderId(date),
      fireAt: setHours(parseISO(date), REMINDER_HOUR),
      dueLots: lotsByExpiry.get(date) ?? [],
      warningLots: lotsByWarningDate.get(date) ?? [],
      isLastBeforeTruncation: isTruncated && index === MAX_PENDING_REMINDERS - 1,
    }));
}
