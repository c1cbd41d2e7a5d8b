import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type BannerTone } from '@/components/Banner';
import type { BillingFailure } from '@/store/billing-actions';

const FAILURE_STYLES: Record<BillingFailure, { tone: BannerTone; icon?: LucideIcon }> = {
  network: { tone: 'warning', icon: WifiOff },
  storeUnavailable: { tone: 'warning', icon: Store },
  cancelled: { tone: 'warning', icon: Info },
  pending: { tone: 'warning', icon: Clock },
  nothingToRestore: { tone: 'warning', icon: Info },
  refused: { tone: 'error' },
};

export function PaywallBanner({ failure }: { failure: BillingFailure }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      {...FAILURE_STYLES[failure]}
      title={t(`premium.notices.${failure}.title`)}
      message={t(`premium.notices.${failure}.message`)}
    />
  );
}
