import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CategoryTile } from '@/components/CategoryTile';
import { Typography } from '@/components/Typography';
import { isSupplyCategory, type Item } from '@/domain/item';
import { sumQuantities } from '@/domain/lots';
import { computeTotalAmount } from '@/domain/preparedness';
import { joinFacts } from '@/shared/i18n/formatters';
import { useFormatters } from '@/shared/i18n/localization-context';
import { spacing } from '@/shared/theme';

export function ItemHeading({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatQuantity } = useFormatters();
  const { category, unitAmount } = item;
  const quantity = sumQuantities(item.lots);
  const quantityText = formatQuantity(quantity, item.unit);
  const amountText = isSupplyCategory(category)
    ? t('detail.totalAmount', {
        quantity: quantityText,
        unitAmount: formatAmount(unitAmount, category),
        totalAmount: formatAmount(computeTotalAmount(quantity, unitAmount), category),
      })
    : quantityText;

  return (
    <View style={styles.heading}>
      <CategoryTile category={category} isLarge />
      <View style={styles.text}>
        <Typography role="heading" variant="title">
          {item.name}
        </Typography>
        <Typography variant="small" tone="textSecondary">
          {joinFacts(t(`categories.${category}`), amountText)}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.xs },
  text: { flex: 1 },
});
