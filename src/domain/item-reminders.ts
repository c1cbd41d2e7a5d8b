import { addCalendarDays, type CalendarDate } from './calendar-date';
import type { Item } from './item';
import {
  type DatedLot,
  getFirstReminderDate,
  getReminderId,
  listDatedLots,
  type PlannedReminder,
} from './reminder-plan';
import { EXPIRY_WARNING_DAYS } from './stock-list';

export interface ItemReminder {
  kind: 'warning' | 'due';
  lot: DatedLot;
  date: CalendarDate;
  /** A `deferred` reminder lies beyond the truncated plan and is scheduled by a later one. */
  status: 'passed' | 'scheduled' | 'deferred';
}

/** Lists both triggers of each lot of `item`, with their status in `plan`. */
export function listItemReminders(
  item: Item,
  plan: readonly PlannedReminder[],
  now: Date,
): ItemReminder[] {
  const firstDate = getFirstReminderDate(now);
  const plannedIds = new Set(plan.map((reminder) => reminder.id));

  function getStatus(date: CalendarDate): ItemReminder['status'] {
    if (date < firstDate) return 'passed';
    return plannedIds.has(getReminderId(date)) ? 'scheduled' : 'deferred';
  }

  return listDatedLots([item]).flatMap((lot): ItemReminder[] => {
    const warningDate = addCalendarDays(lot.expiry, -EXPIRY_WARNING_DAYS);
    return [
      { kind: 'warning', lot, date: warningDate, status: getStatus(warningDate) },
      { kind: 'due', lot, date: lot.expiry, status: getStatus(lot.expiry) },
    ];
  });
}
