import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Typography } from '@/components/Typography';
import type { Forecast } from '@/domain/forecast';
import { useFormatters } from '@/shared/i18n/localization-context';
import { ForecastChart } from './forecast-chart';

interface ForecastCardProps {
  forecast: Forecast;
  targetDays: number;
}

export function ForecastCard({
  forecast: { points, nextDrop },
  targetDays,
}: ForecastCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatCoverage, formatDate } = useFormatters();

  function describeForecast(): string {
    if (nextDrop) {
      const { limitingCategory, date, coverageDays } = nextDrop;
      return t(`forecast.drop.${limitingCategory}`, {
        date: formatDate(date),
        days: formatCoverage(coverageDays),
      });
    }
    const currentDays = points[0]?.coverageDays;
    return currentDays
      ? t('forecast.stable', { days: formatCoverage(currentDays) })
      : t('forecast.uncovered');
  }

  return (
    <Card layout="padded">
      <View>
        <Typography role="heading" variant="bodyBold">
          {t('forecast.title')}
        </Typography>
        <Typography variant="small" tone="textSecondary">
          {describeForecast()}
        </Typography>
      </View>
      <ForecastChart points={points} targetDays={targetDays} />
    </Card>
  );
}
