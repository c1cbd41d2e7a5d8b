import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextField } from '@/components/TextField';
import { Typography } from '@/components/Typography';
import type { SupplyCategory } from '@/domain/item';
import { parseDecimalInput, parseIntegerInput } from '@/domain/number-input';
import { computeCoverageDays, computeTotalAmount } from '@/domain/preparedness';
import { joinFacts } from '@/shared/i18n/formatters';
import { useFormatters } from '@/shared/i18n/localization-context';
import { useIsStacked } from '@/shared/text-scale';
import { spacing } from '@/shared/theme';
import { useAppState } from '@/store/store-context';
import { type ItemDraft, QUANTITY_RANGE } from './item-form';
import { useItemField } from './use-item-field';

export function UnitAmountField({ category }: { category: SupplyCategory }): ReactNode {
  const { t } = useTranslation();
  const { ref, value, error, onChange } = useItemField('unitAmount');
  const [unit, lots] = useWatch<ItemDraft, ['unit', 'lots']>({ name: ['unit', 'lots'] });
  const isStacked = useIsStacked();

  const quantity = lots.reduce(
    (total, lot) => total + (parseIntegerInput(lot.quantity, QUANTITY_RANGE) ?? 0),
    0,
  );
  const totalAmount = computeTotalAmount(quantity, parseDecimalInput(value) ?? 0);
  const summary = totalAmount > 0 && !error && (
    <TotalSummary category={category} totalAmount={totalAmount} />
  );

  return (
    <View style={styles.container}>
      <TextField
        ref={ref}
        label={t(`editor.unitAmount.${category}`, {
          unit: t(`unitCounters.${unit}`, { count: 1 }),
        })}
        value={value}
        error={error}
        placeholder={t(`editor.unitAmountPlaceholder.${category}`)}
        inputMode="decimal"
        selectTextOnFocus
        onChangeText={onChange}
        trailing={!isStacked && <View style={styles.trailing}>{summary}</View>}
      />
      {isStacked && summary}
    </View>
  );
}

function TotalSummary({
  category,
  totalAmount,
}: {
  category: SupplyCategory;
  totalAmount: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatCoverage } = useFormatters();
  const household = useAppState((state) => state.stored.household);
  const coverageText = t('editor.coverage', {
    days: formatCoverage(computeCoverageDays(totalAmount, category, household)),
    people: t('common.people', { count: household.members }),
  });
  return (
    <Typography variant="small" tone="textSecondary">
      {joinFacts(formatAmount(totalAmount, category), household.configured && coverageText)}
    </Typography>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  trailing: { maxWidth: '75%', paddingRight: spacing.lg },
});
