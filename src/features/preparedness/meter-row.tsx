import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { CATEGORY_STYLES } from '@/components/CategoryTile';
import { FactList } from '@/components/FactList';
import { ItemSummary } from '@/components/ItemSummary';
import { ProgressBar } from '@/components/ProgressBar';
import { Typography } from '@/components/Typography';
import type { SupplyMeter } from '@/domain/preparedness';
import { useFormatters } from '@/shared/i18n/localization-context';
import { describeMeter } from '@/shared/i18n/meter-text';
import { useIsStacked } from '@/shared/text-scale';
import { spacing } from '@/shared/theme';

interface MeterRowProps {
  meter: SupplyMeter;
  targetDays: number;
}

export function MeterRow({ meter, targetDays }: MeterRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const isStacked = useIsStacked();
  const { category, expiredAmount, percent, shortfallDays } = meter;
  const { title, ...text } = describeMeter(meter, t);

  const status = (
    <View style={isStacked ? styles.statusBelow : styles.statusBeside}>
      <Typography variant="heading" isDense>
        {text.percent}
      </Typography>
      <Badge tone={shortfallDays === 0 ? 'positive' : 'warning'} label={text.status} />
    </View>
  );

  return (
    <>
      <View accessible style={styles.summary}>
        <ItemSummary category={category} title={title}>
          <FactList facts={[text.amounts, text.coverage]} />
          {isStacked && status}
        </ItemSummary>
        {!isStacked && status}
      </View>
      <View style={styles.bar}>
        <ProgressBar
          percent={percent}
          tone={CATEGORY_STYLES[category].tone}
          segmentCount={targetDays}
          accessibilityLabel={title}
        />
        {expiredAmount > 0 && (
          <Typography variant="caption" tone="statusExpired">
            {t('preparedness.expiredAmount', { amount: formatAmount(expiredAmount, category) })}
          </Typography>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  statusBeside: { alignItems: 'flex-end' },
  statusBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  bar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
