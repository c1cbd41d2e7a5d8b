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
import type { Item } from '@/domain/item';
import { getEarliestExpiry, sumQuantities } from '@/domain/lots';
import { useLocalization } from '@/shared/i18n/localization-context';
import { useIsStacked } from '@/shared/text-scale';
import { size, spacing } from '@/shared/theme';
import { useOpenItem } from '@/shared/use-open-item';
import { useAppState } from '@/store/store-context';
import { useItemTitle } from '@/store/use-item-title';
import { describeLots, describeStatus } from './stock-row-text';

const MIN_WIDTH_FOR_SIDE_BADGE = 390;

interface StockRowProps {
  item: Item;
  tone: CardTone;
  onMarkUsed: (item: Item) => void;
}

export function StockRow({ item, tone, onMarkUsed }: StockRowProps): ReactNode {
  const localization = useLocalization();
  const name = useItemTitle(item);
  const openItem = useOpenItem();
  const today = useAppState((state) => state.today);
  const badgePosition = useBadgePosition();

  const { t, formatters } = localization;
  const { category, lots } = item;
  const total = { quantity: sumQuantities(lots), expiry: getEarliestExpiry(lots) };
  const lotSummary = lots.length > 1 && describeLots(item, today, localization);
  const isInStock = total.quantity > 0;
  const quantityText = formatters.formatQuantity(total.quantity, item.unit);
  const stockedAppearance = tone === 'neutral' ? 'tinted' : 'plain';
  const badge = <ExpiryBadge {...total} />;
  const markUsed = (): void => onMarkUsed(item);

  return (
    <SwipeableRow
      accessibilityLabel={t('stock.rowLabel', {
        name,
        category: t(`categories.${category}`),
        quantity: quantityText,
        status: [describeStatus(total, today, localization), lotSummary]
          .filter(Boolean)
          .join(t('common.listSeparator')),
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
      onPress={() => openItem(item)}
    >
      <ItemSummary
        category={category}
        appearance={isInStock ? stockedAppearance : 'inactive'}
        title={name}
        titleBadge={badgePosition === 'title' && badge}
      >
        <FactList facts={[quantityText, formatters.formatExpiry(total.expiry)]} />
        {lotSummary && (
          <Typography variant="caption" tone="textSecondary">
            {lotSummary}
          </Typography>
        )}
        {badgePosition === 'bottom' && <View style={styles.bottomBadge}>{badge}</View>}
      </ItemSummary>
      {badgePosition === 'side' && badge}
    </SwipeableRow>
  );
}

function useBadgePosition(): 'side' | 'title' | 'bottom' {
  const isStacked = useIsStacked();
  const isNarrow = useIsStacked(MIN_WIDTH_FOR_SIDE_BADGE);
  if (isStacked) return 'bottom';
  return isNarrow ? 'title' : 'side';
}

const styles = StyleSheet.create({
  button: { width: size.touchTarget, marginRight: spacing.xs },
  bottomBadge: { flexDirection: 'row', marginTop: spacing.xs },
});
