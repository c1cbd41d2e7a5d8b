import { useEffect, useState } from 'react';
import type { Plan } from '@/domain/entitlement';
import { useServices } from '@/services/services-context';
import { useGuardedAction } from '@/shared/use-guarded-action';
import type { BillingFailure, OffersResult } from '@/store/billing-actions';
import { useActions, useAppState } from '@/store/store-context';
import { getPaywallState, type PaywallState } from './paywall-state';

export interface PaywallController {
  state: PaywallState;
  isOnline: boolean;
  isBusy: boolean;
  selectPlan: (plan: Plan) => void;
  reloadOffers: () => void;
  purchasePlan: () => Promise<void>;
  restorePurchases: () => Promise<void>;
}

export function usePaywall(): PaywallController {
  const { subscribeToConnectivity } = useServices();
  const actions = useActions();
  const entitlement = useAppState((state) => state.stored.entitlement);
  const [isOnline, setIsOnline] = useState(true);
  const [offersResult, setOffersResult] = useState<OffersResult | null>(null);
  const [selectedPlan, selectPlan] = useState<Plan>('yearly');
  const [lastFailure, setLastFailure] = useState<BillingFailure | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  useEffect(() => subscribeToConnectivity(setIsOnline), [subscribeToConnectivity]);

  useEffect(() => {
    if (isOnline) void actions.loadOffers().then(setOffersResult);
  }, [actions, isOnline]);

  function reloadOffers(): void {
    setLastFailure(null);
    setOffersResult(null);
    void actions.loadOffers().then(setOffersResult);
  }

  const runTransaction = useGuardedAction(
    async (transaction: () => Promise<BillingFailure | null>) => {
      setLastFailure(null);
      setIsBusy(true);
      setLastFailure(await transaction());
      setIsBusy(false);
    },
  );

  return {
    state: getPaywallState({ entitlement, offersResult, selectedPlan, isOnline, lastFailure }),
    isOnline,
    isBusy,
    selectPlan,
    reloadOffers,
    purchasePlan: () => runTransaction(() => actions.purchasePlan(selectedPlan)),
    restorePurchases: () => runTransaction(actions.restorePurchases),
  };
}
