import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout';
import { StackHeader } from '@/components/StackHeader';
import { toCalendarDate } from '@/domain/calendar-date';
import { useServices } from '@/services/services-context';
import { joinFacts } from '@/shared/i18n/formatters';
import { useFormatters } from '@/shared/i18n/localization-context';
import { useAppState } from '@/store/store-context';
import { useDeviceAction } from '@/store/use-device-action';
import { BenefitList } from './benefit-list';
import { LegalLinks } from './legal-links';

export function SubscriptionStatus(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { billing } = useServices();
  const { status, plan, expiresAt } = useAppState((state) => state.stored.entitlement);
  const manageSubscription = useDeviceAction(
    billing.openSubscriptionManagement,
    t('premium.notices.storeUnavailable.title'),
  );

  const message = joinFacts(
    plan !== 'none' && t(`premium.plans.${plan}`),
    expiresAt !== null &&
      t(status === 'trial' ? 'premium.periodEnds.trial' : 'premium.periodEnds.active', {
        date: formatDate(toCalendarDate(new Date(expiresAt))),
      }),
  );

  return (
    <ScreenLayout
      header={<StackHeader isModal title={t('premium.title')} />}
      footer={
        <>
          <Button variant="outlined" label={t('premium.manage')} onPress={manageSubscription} />
          <LegalLinks />
        </>
      }
    >
      <EmptyState scene="success" title={t(`premium.statuses.${status}`)} message={message}>
        <BenefitList />
      </EmptyState>
    </ScreenLayout>
  );
}
