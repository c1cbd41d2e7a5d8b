import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Mascot, type MascotMood } from '@/components/artwork/Mascot';
import { FactList } from '@/components/FactList';
import { Typography } from '@/components/Typography';
import type { Household } from '@/domain/household';
import { findLimitingMeter, type SupplyMeters } from '@/domain/preparedness';
import { useIsStacked } from '@/shared/text-scale';
import { radius, spacing, useColors } from '@/shared/theme';

interface HeadlineCardProps {
  meters: SupplyMeters;
  household: Household;
}

export function HeadlineCard({
  meters,
  household: { members, targetDays },
}: HeadlineCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const mascotSize = useIsStacked() ? 64 : 96;
  const { coverageDays } = findLimitingMeter(meters);
  const { mood, summary } = summarizeMeters(meters, t);

  return (
    <View accessible style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <Mascot mood={mood} size={mascotSize} />
      <View style={styles.text}>
        <Typography variant="small" tone="textSecondary">
          {t('preparedness.lasts')}
        </Typography>
        <Typography variant="display" tone="primary">
          {coverageDays > targetDays
            ? t('common.days', { count: coverageDays })
            : t('preparedness.headline', { coverageDays, targetDays })}
        </Typography>
        <FactList facts={[t('common.people', { count: members }), summary]} />
      </View>
    </View>
  );
}

function summarizeMeters(
  meters: SupplyMeters,
  t: TFunction,
): { mood: MascotMood; summary: string } {
  if (Object.values(meters).every((meter) => meter.availableAmount === 0)) {
    return { mood: 'shopping', summary: t('preparedness.nothingCounted') };
  }
  const { category, coverageDays, shortfallDays } = findLimitingMeter(meters);
  if (shortfallDays === 0) return { mood: 'happy', summary: t('preparedness.allTargetsMet') };
  return {
    mood: coverageDays === 0 ? 'worried' : 'neutral',
    summary: t(`preparedness.runsOutFirst.${category}`),
  };
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
});
