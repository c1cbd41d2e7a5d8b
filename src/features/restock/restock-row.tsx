import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { ItemSummary } from '@/components/ItemSummary';
import { SwipeableRow } from '@/components/SwipeableRow';
import { Typography } from '@/components/Typography';
import type { RestockListRow } from '@/domain/restock';
import { useFormatters } from '@/shared/i18n/localization-context';
import { useHasLargeText } from '@/shared/text-scale';
import { spacing } from '@/shared/theme';
import { useOpenItem } from '@/shared/use-open-item';
import { useActions } from '@/store/store-context';
import { useItemTitle } from '@/store/use-item-title';
import { RowButton } from './row-button';

interface RestockRowProps extends RestockListRow {
  onMarkBought: (row: RestockListRow) => void;
}

export function RestockRow({ item, entry, onMarkBought }: RestockRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { dismissRestockEntry } = useActions();
  const title = useItemTitle(item);
  const openItem = useOpenItem();
  const hasLargeText = useHasLargeText();
  const reasonText = t(`restock.reasons.${entry.reason}`);
  const quantityText = t('restock.buy', {
    quantity: formatQuantity(entry.quantityToBuy, item.unit),
  });

  return (
    <SwipeableRow
      accessibilityLabel={[title, reasonText, quantityText].join(t('common.listSeparator'))}
      action={{
        label: t('restock.dismiss'),
        icon: X,
        trigger: 'swipe',
        onTrigger: () => dismissRestockEntry(item),
      }}
      isButtonBelow={hasLargeText}
      button={
        <RowButton
          icon={Check}
          label={t('restock.bought')}
          accessibilityLabel={t('restock.boughtItem', { name: title })}
          onPress={() => onMarkBought({ item, entry })}
        />
      }
      onPress={() => openItem(item)}
    >
      <ItemSummary category={item.category} title={title}>
        <View style={styles.details}>
          <Badge label={reasonText} tone={entry.reason === 'expired' ? 'expired' : 'neutral'} />
          <Typography variant="small" tone="textSecondary">
            {quantityText}
          </Typography>
        </View>
      </ItemSummary>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
