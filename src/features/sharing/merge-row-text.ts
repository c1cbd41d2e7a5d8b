import { isSupplyCategory } from '@/domain/item';
import { compareExpiries, getEarliestExpiry, normalizeLots, sumQuantities } from '@/domain/lots';
import type { MatchedRow, MergeRow } from '@/domain/merge-plan';
import type { SharedItem } from '@/domain/share-payload';
import { joinFacts } from '@/shared/i18n/formatters';
import type { Localization } from '@/shared/i18n/localization';

const LABELED_FIELDS = [
  'name',
  'category',
  'unitAmount',
  'location',
  'note',
  'usedQuantity',
] as const;

interface MergeRowText {
  details: string[];
  /** A consequence that the values alone do not show. */
  remark?: string;
}

export function describeMergeRow(row: MergeRow, localization: Localization): MergeRowText {
  const { t } = localization;
  if (row.kind === 'new') {
    return {
      details: [describeStock(row.incoming, localization)],
      remark: row.wasDeleted ? t('import.wasDeleted') : undefined,
    };
  }
  if (row.kind === 'unchanged') return { details: [describeStock(row.local, localization)] };

  const details = [...listStockChanges(row, localization), ...listFieldChanges(row, localization)];
  if (!row.closesRestockEntry) return { details };
  return {
    details,
    remark: t(wasRestocked(row) ? 'import.alreadyBought' : 'import.leavesRestock'),
  };
}

function describeStock({ lots, unit, location }: SharedItem, { formatters }: Localization): string {
  return joinFacts(
    formatters.formatQuantity(sumQuantities(lots), unit),
    formatters.formatExpiry(getEarliestExpiry(lots)),
    location,
  );
}

function listStockChanges(row: MatchedRow, localization: Localization): string[] {
  const { local, incoming } = row;
  const { t, formatters } = localization;
  const { formatExpiry, formatQuantity } = formatters;
  const changes: string[] = [];

  const localQuantity = sumQuantities(local.lots);
  const before = formatQuantity(localQuantity, local.unit);
  const after = formatQuantity(sumQuantities(incoming.lots), incoming.unit);
  if (local.unit !== incoming.unit) changes.push(t('import.change', { before, after }));
  else if (before !== after) changes.push(t('import.quantityChange', { localQuantity, after }));

  if (local.lots.length > 1 || incoming.lots.length > 1) {
    return [...changes, ...listLotChanges(row, localization)];
  }

  const dates = {
    before: formatExpiry(getEarliestExpiry(local.lots)),
    after: formatExpiry(getEarliestExpiry(incoming.lots)),
  };
  if (dates.before !== dates.after) changes.push(t('import.change', dates));
  return changes;
}

/** Lists each date whose quantity differs. */
function listLotChanges(
  { local, incoming }: MatchedRow,
  { t, formatters }: Localization,
): string[] {
  return normalizeLots([...local.lots, ...incoming.lots]).flatMap(({ expiry }) => {
    const countUnits = ({ lots }: SharedItem): number =>
      sumQuantities(lots.filter((lot) => lot.expiry === expiry));
    const quantities = { before: countUnits(local), after: countUnits(incoming) };
    if (quantities.before === quantities.after) return [];
    return t('common.labeledValue', {
      label: formatters.formatExpiry(expiry),
      value: t('import.change', quantities),
    });
  });
}

function listFieldChanges(
  { local, incoming, closesRestockEntry }: MatchedRow,
  localization: Localization,
): string[] {
  const { t } = localization;
  const localTexts = describeFields(local, localization);
  const incomingTexts = describeFields(incoming, localization);
  // The row's remark already states that the entry closes.
  const fields = LABELED_FIELDS.filter((field) => field !== 'usedQuantity' || !closesRestockEntry);
  return fields
    .filter((field) => local[field] !== incoming[field])
    .map((field) =>
      t('common.labeledValue', {
        label: t(`import.fields.${field}`),
        value: t('import.change', {
          before: localTexts[field] || t('import.emptyValue'),
          after: incomingTexts[field] || t('import.emptyValue'),
        }),
      }),
    );
}

function describeFields(
  { name, category, unitAmount, location, note, usedQuantity }: SharedItem,
  { t, formatters }: Localization,
): Record<(typeof LABELED_FIELDS)[number], string> {
  return {
    name,
    category: t(`categories.${category}`),
    unitAmount: isSupplyCategory(category) ? formatters.formatAmount(unitAmount, category) : '',
    location,
    note,
    usedQuantity: String(usedQuantity),
  };
}

/** An entry also closes when the other person dismissed it, which leaves the lots as they were. */
function wasRestocked({ local, incoming }: MatchedRow): boolean {
  return (
    sumQuantities(incoming.lots) > sumQuantities(local.lots) ||
    compareExpiries(getEarliestExpiry(incoming.lots), getEarliestExpiry(local.lots)) > 0
  );
}
