import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow } from '@/components/SwitchRow';
import type { Unit } from '@/domain/item';
import { type Lot, sumQuantities } from '@/domain/lots';
import { joinFacts } from '@/shared/i18n/formatters';
import { useFormatters } from '@/shared/i18n/localization-context';
import { radius, useColors } from '@/shared/theme';

interface OlderLotsSwitchProps {
  olderLots: Lot[];
  unit: Unit;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function OlderLotsSwitch({
  olderLots,
  unit,
  isOn,
  onChange,
}: OlderLotsSwitchProps): ReactNode {
  const { t } = useTranslation();
  const { formatExpiry } = useFormatters();
  const colors = useColors();
  const count = sumQuantities(olderLots);
  return (
    <View style={{ backgroundColor: colors.surfaceMuted, borderRadius: radius.control }}>
      <SwitchRow
        title={t('boughtSheet.keepOlder', { count, unit: t(`unitCounters.${unit}`, { count }) })}
        subtitle={
          isOn
            ? joinFacts(...olderLots.map((lot) => formatExpiry(lot.expiry)))
            : t('boughtSheet.allGetNewDate')
        }
        isOn={isOn}
        onChange={onChange}
      />
    </View>
  );
}
