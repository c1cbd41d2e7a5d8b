import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout';
import { StackHeader } from '@/components/StackHeader';
import { FREE_ITEM_LIMIT } from '@/domain/entitlement';
import { joinFacts } from '@/shared/i18n/formatters';
import { useIsStacked } from '@/shared/text-scale';
import { useCloseScreen } from '@/shared/use-close-screen';
import { useActions, useAppState } from '@/store/store-context';
import { BenefitList } from './benefit-list';
import { PaywallBanner } from './paywall-banner';
import { PlanOptions, PlanPlaceholders } from './plan-options';
import { PurchaseControls } from './purchase-controls';
import { SubscriptionStatus } from './subscription-status';
import { usePaywall } from './use-paywall';

const LIMIT_REASONS = ['addItem', 'import'] as const;

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const { showNotice } = useActions();
  const closeScreen = useCloseScreen();
  const params = useLocalSearchParams<{ reason?: string }>();
  const status = useAppState((state) => state.stored.entitlement.status);
  const itemCount = useAppState((state) => state.stored.stockpile.items.length);
  // A fixed footer would cover the plans, so the controls then scroll with the content.
  const isStacked = useIsStacked();
  const paywall = usePaywall();

  const { state } = paywall;
  const reason = LIMIT_REASONS.find((candidate) => candidate === params.reason);
  const isLimitLifted = reason !== undefined && state.kind === 'subscribed';

  const resumeBlockedAction = useEffectEvent(() => {
    closeScreen();
    showNotice(t(reason === 'import' ? 'premium.resumeImport' : 'premium.resumeAddItem'));
  });
  useEffect(() => {
    if (isLimitLifted) resumeBlockedAction();
  }, [isLimitLifted]);

  if (state.kind === 'subscribed') return <SubscriptionStatus />;

  const usageText = joinFacts(
    t(`premium.statuses.${status}`),
    t('premium.usage', { itemCount, limit: FREE_ITEM_LIMIT }),
  );
  const banner = state.failure && <PaywallBanner failure={state.failure} />;
  const controls = <PurchaseControls paywall={paywall} />;
  return (
    <ScreenLayout
      header={<StackHeader isModal title={t('premium.title')} />}
      footer={!isStacked && controls}
    >
      <EmptyState
        scene="shelf"
        title={t(reason ? `premium.reasons.${reason}` : 'premium.headline')}
        message={usageText}
        isCompact
      />
      {/* A failure takes the space of the benefits, so that it shows without scrolling. */}
      {!(state.kind === 'offer' && state.failure) && <BenefitList />}
      {!isStacked && banner}
      {state.kind === 'loading' && <PlanPlaceholders />}
      {state.kind === 'offer' && (
        <PlanOptions
          offers={state.offers}
          selectedOffer={state.selectedOffer}
          isDisabled={paywall.isBusy}
          onSelect={paywall.selectPlan}
        />
      )}
      {isStacked && banner}
      {isStacked && controls}
    </ScreenLayout>
  );
}
