import type { Household } from '@/domain/household';
import { PRESETS, STARTER_PRESET_IDS } from '@/domain/presets';
import type { RestockListRow } from '@/domain/restock';
import type { Shortfall } from '@/domain/shortfall';
import type { Localization } from '@/shared/i18n/localization';

type ProductText = Record<'name' | 'quantity', string>;

export function describeProduct(
  { category, item, quantity }: Shortfall,
  { t, formatters }: Localization,
): ProductText {
  const presetId = STARTER_PRESET_IDS[category];
  return {
    name: item?.name ?? t(`presets.${presetId}.name`),
    quantity: formatters.formatQuantity(quantity, (item ?? PRESETS[presetId]).unit),
  };
}

/** Builds the Restock tab as plain text, for a relative without the app. */
export function buildShoppingListText(
  rows: readonly RestockListRow[],
  shortfalls: readonly Shortfall[],
  { targetDays }: Household,
  localization: Localization,
): string {
  const { t, formatters } = localization;
  const formatLine = ({ name, quantity }: ProductText): string =>
    `• ${t('common.labeledValue', { label: name, value: quantity })}`;

  const lines = [
    t('restock.listTitle'),
    ...rows.map(({ item, entry }) =>
      formatLine({
        name: item.name,
        quantity: formatters.formatQuantity(entry.quantityToBuy, item.unit),
      }),
    ),
  ];
  if (shortfalls.length > 0) {
    lines.push('', t('restock.shortfall.title', { count: targetDays }));
    lines.push(
      ...shortfalls.map((shortfall) => formatLine(describeProduct(shortfall, localization))),
    );
  }
  return lines.join('\n');
}
