import type { TFunction } from 'i18next';
import type { SupplyMeter } from '@/domain/preparedness';

type MeterText = Record<'title' | 'percent' | 'amounts' | 'coverage' | 'status', string>;

export function describeMeter(meter: SupplyMeter, t: TFunction): MeterText {
  const { category, percent, availableAmount, requiredAmount, coverageDays, shortfallDays } = meter;
  return {
    title: t(`preparedness.meters.${category}`),
    percent: t('common.percent', { percent }),
    amounts: t(`preparedness.held.${category}`, { availableAmount, requiredAmount }),
    coverage: t('preparedness.meterCoverage', { count: coverageDays }),
    status:
      shortfallDays === 0
        ? t('preparedness.targetMet')
        : t('preparedness.daysShort', { count: shortfallDays }),
  };
}
