import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import { Typography } from '@/components/Typography';
import type { ForecastPoint } from '@/domain/forecast';
import { useFormatters } from '@/shared/i18n/localization-context';
import { spacing, useColors } from '@/shared/theme';

const PLOT_HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;
const LABEL_HEIGHT = 22;
const AXIS_WIDTH = 30;

interface ForecastChartProps {
  points: ForecastPoint[];
  targetDays: number;
}

export function ForecastChart({ points, targetDays }: ForecastChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth, formatMonthInitial } = useFormatters();
  const colors = useColors();
  const dayHeight =
    PLOT_HEIGHT / Math.max(targetDays, ...points.map((point) => point.coverageDays));
  const description = points
    .map(({ date, coverageDays }) =>
      t('common.labeledValue', {
        label: formatMonth(date),
        value: t('common.days', { count: coverageDays }),
      }),
    )
    .join(t('common.listSeparator'));

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={[styles.target, { bottom: LABEL_HEIGHT / 2 + targetDays * dayHeight }]}>
        <Typography variant="caption" tone="textSecondary" isDense style={styles.targetLabel}>
          {t('forecast.target', { count: targetDays })}
        </Typography>
        <View style={styles.targetLine}>
          <Svg width="100%" height={2}>
            <Line
              x1={0}
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.controlBorder}
              strokeDasharray="3 4"
            />
          </Svg>
        </View>
      </View>
      <Typography variant="caption" tone="textSecondary" isDense style={styles.monthAxis}>
        {t('forecast.monthAxis')}
      </Typography>
      {points.map(({ date, coverageDays }, index) => (
        <View key={date} style={styles.column}>
          {coverageDays !== points[index - 1]?.coverageDays && (
            <View style={styles.value}>
              <Typography variant="captionBold" isDense style={{ backgroundColor: colors.surface }}>
                {coverageDays}
              </Typography>
            </View>
          )}
          <View
            style={[
              styles.bar,
              index > 0 && styles.futureBar,
              {
                height: Math.max(MIN_BAR_HEIGHT, coverageDays * dayHeight),
                backgroundColor: colors.primary,
              },
            ]}
          />
          <View style={styles.month}>
            <Typography variant="caption" tone="textSecondary" isDense>
              {formatMonthInitial(date)}
            </Typography>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    minHeight: PLOT_HEIGHT + 1.5 * LABEL_HEIGHT,
    paddingLeft: AXIS_WIDTH,
  },
  target: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  targetLabel: { width: AXIS_WIDTH },
  monthAxis: { position: 'absolute', left: 0, bottom: 0 },
  targetLine: { flex: 1 },
  column: { flex: 1, alignItems: 'center' },
  // The labels are wider than their column, so that a long number does not wrap.
  value: { width: spacing.xxxl, alignItems: 'center' },
  month: {
    width: spacing.xxl,
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  bar: { width: '68%', borderRadius: spacing.xs },
  futureBar: { opacity: 0.66 },
});
