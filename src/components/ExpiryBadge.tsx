import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lot } from '@/domain/lots';
import { createUrgencyClassifier } from '@/domain/stock-list';
import { useFormatters } from '@/shared/i18n/localization-context';
import { useAppState } from '@/store/store-context';
import { Badge } from './Badge';

/** States the status of a lot in words. A stocked lot without an expiry has no badge. */
export function ExpiryBadge({ quantity, expiry }: Lot): ReactNode {
  const { t } = useTranslation();
  const { formatDaysLeft } = useFormatters();
  const today = useAppState((state) => state.today);

  if (quantity === 0) return <Badge label={t('expiry.usedUp')} tone="inactive" />;
  if (expiry === null) return null;
  const urgency = createUrgencyClassifier(today)(expiry);
  return (
    <Badge label={formatDaysLeft(expiry, today)} tone={urgency === 'later' ? 'neutral' : urgency} />
  );
}
