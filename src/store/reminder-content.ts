import type { TFunction } from 'i18next';
import { shallow } from 'zustand/vanilla/shallow';
import type { DatedLot, PlannedReminder } from '@/domain/reminder-plan';
import type { Localization } from '@/shared/i18n/localization';

const MAX_LISTED_NAMES = 5;

interface ReminderContent {
  title: string;
  body: string;
  /** Set when the reminder concerns one item, which a tap then opens. */
  itemId?: string;
}

export type ReminderContentProvider = (
  reminder: PlannedReminder,
  localization: Localization,
) => ReminderContent;

/** Memoizes by reminder id: translating a whole plan takes longer than the rest of an edit. */
export function createReminderContentProvider(): ReminderContentProvider {
  const cache = new Map<string, { inputs: unknown[]; content: ReminderContent }>();

  return (reminder, localization) => {
    // Items are immutable, and with the date in the id they determine the lots.
    const items = [...reminder.dueLots, ...reminder.warningLots].map((lot) => lot.item);
    const inputs = [localization, reminder.isLastBeforeTruncation, ...items];
    const cacheEntry = cache.get(reminder.id);
    if (cacheEntry && shallow(cacheEntry.inputs, inputs)) return cacheEntry.content;

    const content = buildReminderContent(reminder, localization);
    cache.set(reminder.id, { inputs, content });
    return content;
  };
}

function buildReminderContent(
  reminder: PlannedReminder,
  localization: Localization,
): ReminderContent {
  const content = describeLots(reminder, localization);
  if (!reminder.isLastBeforeTruncation) return content;
  return { ...content, body: `${content.body}\n${localization.t('reminders.openApp')}` };
}

function describeLots(
  { dueLots, warningLots }: PlannedReminder,
  { t, formatters }: Localization,
): ReminderContent {
  const lots = [...dueLots, ...warningLots];
  const [firstLot] = lots;
  if (!firstLot) {
    return { title: t('reminders.stockCheckTitle'), body: t('reminders.stockCheckBody') };
  }

  const { item, quantity, expiry } = firstLot;
  const itemCount = new Set(lots.map((lot) => lot.item)).size;
  const kind = dueLots.length > 0 ? 'due' : 'warning';
  const body =
    lots.length > 1
      ? [...listNames('due', dueLots, t), ...listNames('warning', warningLots, t)].join('\n')
      : t(`reminders.${kind}Body`, {
          quantity: formatters.formatQuantity(quantity, item.unit),
          date: formatters.formatDate(expiry),
        });

  if (itemCount > 1) return { title: t('reminders.groupTitle', { count: itemCount }), body };
  return { title: t(`reminders.${kind}Title`, { name: item.name }), body, itemId: item.id };
}

/** Returns one line that names the items of `lots`, or no line when `lots` is empty. */
function listNames(kind: 'due' | 'warning', lots: DatedLot[], t: TFunction): string[] {
  if (lots.length === 0) return [];
  const listedNames = lots
    .slice(0, MAX_LISTED_NAMES)
    .map((lot) => lot.item.name)
    .join(t('common.listSeparator'));
  const omittedCount = lots.length - MAX_LISTED_NAMES;
  const names =
    omittedCount > 0
      ? t('reminders.moreNames', { names: listedNames, count: omittedCount })
      : listedNames;
  return [t(`reminders.${kind}List`, { names })];
}
