import escapeHtml from 'escape-html';
import type { CalendarDate } from '@/domain/calendar-date';
import type { Household } from '@/domain/household';
import type { Item } from '@/domain/item';
import { groupItemsByLocation, type LocationGroup } from '@/domain/locations';
import { isExpired, type Lot } from '@/domain/lots';
import { computeSupplyMeters, type SupplyMeter } from '@/domain/preparedness';
import { sortItems } from '@/domain/stock-list';
import { joinFacts } from '@/shared/i18n/formatters';
import type { Localization } from '@/shared/i18n/localization';
import { describeMeter } from '@/shared/i18n/meter-text';
import { buildPrintLayout } from './print-layout';
import { PRINT_STYLES } from './print-styles';

interface PrintInput {
  items: readonly Item[];
  household: Household;
  today: CalendarDate;
  localization: Localization;
}

/** Builds the HTML of the printed list. Names, notes and locations are escaped. */
export function buildPrintPage(input: PrintInput): string {
  const { items, household, today, localization } = input;
  const { t, formatters, language } = localization;
  const meters = Object.values(computeSupplyMeters(items, household, today));
  const orderedItems = groupItemsByLocation(sortItems(items)).flatMap((group) => group.items);
  const { columns, columnsPerPage } = buildPrintLayout(orderedItems);
  const summary = joinFacts(
    t('common.items', { count: items.length }),
    household.configured && t('common.people', { count: household.members }),
    t('print.printedOn', { date: formatters.formatDate(today) }),
    `<span class="expired">${t('print.expiredLegend')}</span>`,
  );

  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${t('print.title')}</title><style>${PRINT_STYLES}</style></head>
<body class="columns-${columnsPerPage}">
<header><h1>${t('print.title')}</h1><span class="secondary">${summary}</span></header>
<div class="meters">${meters.map((meter) => renderMeter(meter, input)).join('')}</div>
<main>${columns.map((column) => renderColumn(column, input)).join('')}</main>
</body>
</html>`;
}

/** A location that continues from the previous column repeats its heading. */
function renderColumn(items: readonly Item[], input: PrintInput): string {
  const groups = groupItemsByLocation(items).map((group) => renderGroup(group, input));
  return `<div class="column">${groups.join('')}</div>`;
}

/** Without a household there is no target, so only the amount held is shown. */
function renderMeter(meter: SupplyMeter, { household, localization }: PrintInput): string {
  const { title, percent, amounts, status } = describeMeter(meter, localization.t);
  if (!household.configured) {
    const amount = localization.formatters.formatAmount(meter.availableAmount, meter.category);
    return `<div class="meter"><b><span>${title}</span>${amount}</b></div>`;
  }
  return `<div class="meter"><b><span>${title}</span>${percent}</b>
<div class="bar"><div style="width: ${meter.percent}%"></div></div>${joinFacts(amounts, status)}</div>`;
}

function renderGroup({ location, items }: LocationGroup, input: PrintInput): string {
  const title = escapeHtml(location || input.localization.t('common.noLocation'));
  return `<section><h2>${title}</h2>${items.map((item) => renderItem(item, input)).join('')}</section>`;
}

function renderItem({ name, note, unit, lots }: Item, input: PrintInput): string {
  const { formatQuantity } = input.localization.formatters;
  const lotCells = lots.map(
    (lot) => `<span>${formatQuantity(lot.quantity, unit)}</span>${renderExpiry(lot, input)}`,
  );
  return `<div class="item"><div class="name">${escapeHtml(name)}
<i class="secondary">${escapeHtml(note)}</i></div><div class="lots">${lotCells.join('')}</div></div>`;
}

function renderExpiry(
  { quantity, expiry }: Lot,
  { today, localization: { t, formatters } }: PrintInput,
): string {
  if (quantity === 0) return `<span class="secondary">${t('expiry.usedUp')}</span>`;
  const className = isExpired(expiry, today) ? 'expired' : '';
  return `<span class="${className}">${formatters.formatExpiry(expiry)}</span>`;
}
