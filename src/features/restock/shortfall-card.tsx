import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { ItemSummary } from '@/components/ItemSummary';
import { Typography } from '@/components/Typography';
import { STARTER_PRESET_IDS } from '@/domain/presets';
import type { Shortfall } from '@/domain/shortfall';
import { useLocalization } from '@/shared/i18n/localization-context';
import { useHasLargeText } from '@/shared/text-scale';
import { RowButton } from './row-button';
import { describeProduct } from './shopping-list-text';

interface ShortfallCardProps {
  shortfalls: Shortfall[];
  targetDays: number;
}

export function ShortfallCard({ shortfalls, targetDays }: ShortfallCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('restock.shortfall.title', { count: targetDays })}>
      {shortfalls.map((shortfall) => (
        <ShortfallRow key={shortfall.category} shortfall={shortfall} />
      ))}
    </Card>
  );
}

function ShortfallRow({ shortfall }: { shortfall: Shortfall }): ReactNode {
  const localization = useLocalization();
  const router = useRouter();
  const hasLargeText = useHasLargeText();
  const { t } = localization;
  const { category, missingAmount, item, quantity } = shortfall;
  const product = describeProduct(shortfall, localization);
  const productParams = item ? { itemId: item.id } : { presetId: STARTER_PRESET_IDS[category] };

  return (
    <View style={!hasLargeText && styles.row}>
      <View accessible style={[styles.row, !hasLargeText && styles.summary]}>
        <ItemSummary
          category={category}
          title={t(`restock.shortfall.${category}`, { count: missingAmount })}
        >
          <Typography variant="small" tone="textSecondary">
            {t('restock.shortfall.product', product)}
          </Typography>
        </ItemSummary>
      </View>
      <RowButton
        icon={Plus}
        label={t('restock.shortfall.add')}
        accessibilityLabel={t('restock.shortfall.addProduct', product)}
        onPress={() =>
          router.navigate({
            pathname: '/item-editor',
            params: { ...productParams, quantity: String(quantity) },
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
