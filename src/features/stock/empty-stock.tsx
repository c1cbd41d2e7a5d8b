import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { CATEGORY_STYLES } from '@/components/CategoryTile';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Typography } from '@/components/Typography';
import { SUPPLY_CATEGORIES } from '@/domain/item';
import { STARTER_PRESET_IDS } from '@/domain/presets';
import { spacing } from '@/shared/theme';

export function EmptyStock(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState scene="shelf" title={t('stock.empty.title')} message={t('stock.empty.message')}>
      <Button
        icon={Plus}
        label={t('stock.addItem')}
        onPress={() => router.navigate('/item-editor')}
      />
      <Typography variant="label" tone="textSecondary" isCentered style={styles.presetLabel}>
        {t('stock.empty.startWith')}
      </Typography>
      <ButtonRow>
        {SUPPLY_CATEGORIES.map((category) => {
          const presetId = STARTER_PRESET_IDS[category];
          return (
            <Chip
              key={presetId}
              icon={CATEGORY_STYLES[category].icon}
              label={t(`presets.${presetId}.name`)}
              flexBasis="auto"
              onPress={() => router.navigate({ pathname: '/item-editor', params: { presetId } })}
            />
          );
        })}
      </ButtonRow>
      <Button
        variant="text"
        label={t('stock.empty.import')}
        onPress={() => router.navigate('/import')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  presetLabel: { marginTop: spacing.md },
});
