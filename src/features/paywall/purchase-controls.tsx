import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import type { Offer } from '@/services/billing';
import { LegalLinks } from './legal-links';
import type { PaywallController } from './use-paywall';

export function PurchaseControls({ paywall }: { paywall: PaywallController }): ReactNode {
  const { t } = useTranslation();
  const { state, isBusy, isOnline, restorePurchases } = paywall;
  return (
    <>
      <PrimaryButton paywall={paywall} />
      {state.kind === 'offer' && <Disclosure offer={state.selectedOffer} />}
      <LegalLinks>
        <Button
          variant="text"
          label={t('premium.restore')}
          isDisabled={isBusy || !isOnline}
          onPress={restorePurchases}
        />
      </LegalLinks>
    </>
  );
}

function PrimaryButton({ paywall }: { paywall: PaywallController }): ReactNode {
  const { t } = useTranslation();
  const { state, isBusy, isOnline, purchasePlan, reloadOffers } = paywall;
  if (isBusy || state.kind === 'loading') {
    return (
      <Button
        isBusy
        label={t(isBusy ? 'premium.waitingForStore' : 'premium.loadingPrices')}
        onPress={purchasePlan}
      />
    );
  }
  if (state.kind !== 'offer') {
    return <Button label={t('common.retry')} isDisabled={!isOnline} onPress={reloadOffers} />;
  }
  return (
    <Button
      label={t(state.selectedOffer.isTrialEligible ? 'premium.startTrial' : 'premium.subscribe')}
      onPress={purchasePlan}
    />
  );
}

function Disclosure({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const price = t(`premium.recurringPrices.${offer.plan}`, { price: offer.localizedPrice });
  return (
    <Footnote
      text={t(offer.isTrialEligible ? 'premium.trialDisclosure' : 'premium.disclosure', { price })}
    />
  );
}
