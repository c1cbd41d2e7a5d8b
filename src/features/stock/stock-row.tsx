import { useRouter } from 'expo-router';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_COLORS, type CardTone } from '@/components/CardListCell';
import { ExpiryBadge } from '@/components/ExpiryBadge';
import { FactList } from '@/components/FactList';
import { IconButton } from '@/components/IconButton';
import { ItemSummary } from '@/components/ItemSummary';
import { SwipeableRow } from '@/components/SwipeableRow';
import { Typography } from '@/components/Typography';
import type { CalendarDate } from '@/domain/calendar-date';
import type { Item } from '@/domain/item';
import { getEarliestExpiry, type Lot, sumQuantities } from '@/domain/lots';
import type { Localization } from '@/shared/i18n/localization';
import { useLocalization } from '@/shared/i18n/localization-context';
import { useIsStacked } from '@/shared/text-scale';
import { size, spacing } from '@/shared/theme';
import { useAppState } from '@/store/store-context';

interface StockRowProps {
  item: Item;
  tone: CardTone;
  onMarkUsed: (item: Item) => void;
}

export function StockRow({ item, tone, onMarkUsed }: StockRowProps): ReactNode {
  const localization = useLocalization();
  const router = useRouter();
  const today = useAppState((state) => state.today);
  const isStacked = useIsStacked();

  const { t, formatters } = localization;
  const { name, category, lots } = item;
  const total = { quantity: sumQuantities(lots), expiry: getEarliestExpiry(lots) };
  const firstQuantity = sumQuantities(lots.slice(0, 1));
  const isInStock = total.quantity > 0;
  const quantityText = formatters.formatQuantity(total.quantity, item.unit);
  const stockedAppearance = tone === 'neutral' ? 'tinted' : 'plain';
  const markUsed = (): void => onMarkUsed(item);

  return (
    <SwipeableRow
      accessibilityLabel={t('stock.rowLabel', {
        name,
        category: t(`categories.${category}`),
        quantity: quantityText,
        status: describeStatus(total, today, localization),
      })}
      background={isInStock ? CARD_COLORS[tone].background : 'categoryOtherContainer'}
      action={
        isInStock
          ? { label: t('common.used'), icon: CircleMinus, trigger: 'press', onTrigger: markUsed }
          : null
      }
      button={
        <View style={styles.button}>
          {isInStock && (
            <IconButton
              icon={CircleMinus}
              accessibilityLabel={t('stock.markUsed', { name })}
              onPress={markUsed}
            />
          )}
        </View>
      }
      onPress={() => router.navigate({ pathname: '/item', params: { itemId: item.id } })}
    >
      <ItemSummary
        category={category}
        appearance={isInStock ? stockedAppearance : 'inactive'}
        title={name}
      >
        <FactList facts={[quantityText, formatters.formatExpiry(total.expiry)]} />
        {lots.length > 1 && (
          <Typography variant="caption" tone="textSecondary">
            {t('stock.lotSplit', { firstQuantity, laterQuantity: total.quantity - firstQuantity })}
          </Typography>
        )}
        {isStacked && (
          <View style={styles.stackedBadge}>
            <ExpiryBadge {...total} />
          </View>
        )}
      </ItemSummary>
      {!isStacked && <ExpiryBadge {...total} />}
    </SwipeableRow>
  );
}

function describeStatus(
  { quantity, expiry }: Lot,
  today: CalendarDate,
  { t, formatters }: Localization,
): string {
  if (quantity === 0) return t('expiry.usedUp');
  if (expiry === null) return t('expiry.none');
  if (expiry === today) return t('stock.rowStatus.today');
  return t(expiry < today ? 'stock.rowStatus.expired' : 'stock.rowStatus.upcoming', {
    date: formatters.formatLongDate(expiry),
    daysLeft: formatters.formatDaysLeft(expiry, today),
  });
}

const styles = StyleSheet.create({
  button: { width: size.touchTarget, marginRight: spacing.xs },
  stackedBadge: { flexDirection: 'row', marginTop: spacing.xs },
});
