import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RadioIcon } from '@/components/RadioIcon';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import type { Plan } from '@/domain/entitlement';
import type { Offer } from '@/services/billing';
import { useIsStacked } from '@/shared/text-scale';
import { radius, spacing, useColors } from '@/shared/theme';
import { computeSavingPercent } from './paywall-state';

const PLAN_ORDER: Plan[] = ['yearly', 'monthly'];

interface PlanOptionsProps {
  offers: Offer[];
  selectedOffer: Offer;
  isDisabled: boolean;
  onSelect: (plan: Plan) => void;
}

export function PlanOptions({
  offers,
  selectedOffer,
  isDisabled,
  onSelect,
}: PlanOptionsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isStacked = useIsStacked();
  const savingPercent = computeSavingPercent(offers);
  const sortedOffers = PLAN_ORDER.flatMap((plan) => offers.filter((offer) => offer.plan === plan));

  return sortedOffers.map(({ plan, localizedPrice }) => {
    const isSelected = plan === selectedOffer.plan;
    return (
      <Touchable
        key={plan}
        role="radio"
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(plan)}
        style={[
          styles.option,
          isSelected
            ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
            : { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <RadioIcon isSelected={isSelected} />
        <View style={[styles.text, isStacked && styles.stacked]}>
          <View>
            <Typography variant="bodyBold">{t(`premium.plans.${plan}`)}</Typography>
            <Typography variant="small" tone="textSecondary">
              {plan === 'yearly' && savingPercent > 0
                ? t('premium.saving', { percent: savingPercent })
                : t(`premium.billingPeriods.${plan}`)}
            </Typography>
          </View>
          <Typography variant="bodyBold">
            {t(`premium.prices.${plan}`, { price: localizedPrice })}
          </Typography>
        </View>
      </Touchable>
    );
  });
}

export function PlanPlaceholders(): ReactNode {
  const colors = useColors();
  const barStyle = [styles.placeholderBar, { backgroundColor: colors.surfaceMuted }];
  return PLAN_ORDER.map((plan) => (
    <View
      key={plan}
      style={[styles.option, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <View style={styles.text}>
        <View style={barStyle} />
        <View style={barStyle} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 72,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch' },
  placeholderBar: { width: '32%', height: spacing.lg, borderRadius: radius.full },
});
