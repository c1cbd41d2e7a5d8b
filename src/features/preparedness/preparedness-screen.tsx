import { useRouter } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { HouseholdCard } from '@/components/HouseholdCard';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TabHeader } from '@/components/TabHeader';
import { buildForecast } from '@/domain/forecast';
import type { Household } from '@/domain/household';
import { SUPPLY_CATEGORIES } from '@/domain/item';
import { computeSupplyMeters } from '@/domain/preparedness';
import { useActions, useAppState } from '@/store/store-context';
import { ForecastCard } from './forecast-card';
import { HeadlineCard } from './headline-card';
import { MeterRow } from './meter-row';

export function PreparednessScreen(): ReactNode {
  const { t } = useTranslation();
  const household = useAppState((state) => state.stored.household);
  return (
    <ScreenLayout isTab header={<TabHeader title={t('tabs.preparedness')} />}>
      {household.configured ? <SupplyOverview household={household} /> : <HouseholdSetup />}
    </ScreenLayout>
  );
}

function HouseholdSetup(): ReactNode {
  const { t } = useTranslation();
  const { updateHousehold } = useActions();
  return (
    <EmptyState
      scene="house"
      title={t('preparedness.setupTitle')}
      message={t('preparedness.setupMessage')}
      isCompact
    >
      <HouseholdCard onChange={updateHousehold} />
      <Button
        label={t('preparedness.setupConfirm')}
        onPress={() => updateHousehold({ configured: true })}
      />
    </EmptyState>
  );
}

function SupplyOverview({ household }: { household: Household }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const items = useAppState((state) => state.stored.stockpile.items);
  const today = useAppState((state) => state.today);
  const meters = computeSupplyMeters(items, household, today);
  const { targetDays } = household;

  return (
    <>
      <HeadlineCard meters={meters} household={household} />
      <Card>
        {SUPPLY_CATEGORIES.map((category) => (
          <MeterRow key={category} meter={meters[category]} targetDays={targetDays} />
        ))}
      </Card>
      {items.length > 0 && (
        <ForecastCard forecast={buildForecast(items, household, today)} targetDays={targetDays} />
      )}
      <Button
        variant="outlined"
        icon={ShoppingBasket}
        label={t('preparedness.seeRestock')}
        onPress={() => router.navigate('/restock')}
      />
      <Footnote text={t('preparedness.basis', { count: household.toiletUsesPerPersonDay })} />
    </>
  );
}
