import { useRouter } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { canAddItems, FREE_ITEM_LIMIT, hasPremium } from '@/domain/entitlement';
import { spacing } from '@/shared/theme';
import { useAppState } from '@/store/store-context';

export function PlanCard(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const entitlement = useAppState((state) => state.stored.entitlement);
  const itemCount = useAppState((state) => state.stored.stockpile.items.length);
  const isLimited = !hasPremium(entitlement);
  const usageText = isLimited
    ? t('settings.itemUsage', { itemCount, limit: FREE_ITEM_LIMIT })
    : t('common.items', { count: itemCount });

  return (
    <Card title={t('settings.plan')}>
      <View>
        <ListRow
          icon={Sparkles}
          title={t('premium.title')}
          subtitle={usageText}
          onPress={() => router.navigate('/paywall')}
        >
          <Badge
            tone={isLimited ? 'neutral' : 'positive'}
            label={t(`settings.planStatuses.${entitlement.status}`)}
          />
        </ListRow>
        {isLimited && (
          <View style={styles.usage}>
            <ProgressBar
              percent={Math.min(100, (itemCount * 100) / FREE_ITEM_LIMIT)}
              tone={canAddItems(entitlement, itemCount, 1) ? 'primary' : 'statusExpiringBadge'}
              accessibilityLabel={usageText}
            />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  usage: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
