import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ExpiryBadge } from '@/components/ExpiryBadge';
import { ListRow } from '@/components/ListRow';
import type { Item } from '@/domain/item';
import { isExpired } from '@/domain/lots';
import { joinFacts } from '@/shared/i18n/formatters';
import { useFormatters } from '@/shared/i18n/localization-context';
import { useAppState } from '@/store/store-context';

export function LotsCard({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const { formatExpiry, formatQuantity } = useFormatters();
  const today = useAppState((state) => state.today);
  const lotToUseFirst = item.lots.slice(0, -1).find((lot) => !isExpired(lot.expiry, today));
  return (
    <Card title={t('detail.expiry')}>
      {item.lots.map((lot) => (
        <ListRow
          key={lot.expiry}
          icon={Calendar}
          title={formatExpiry(lot.expiry)}
          isTitleBold
          subtitle={joinFacts(
            formatQuantity(lot.quantity, item.unit),
            lot === lotToUseFirst && t('detail.useFirst'),
          )}
        >
          <ExpiryBadge {...lot} />
        </ListRow>
      ))}
    </Card>
  );
}
