import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconText } from '@/components/IconText';
import { spacing } from '@/shared/theme';

const BENEFITS = ['unlimited', 'itemsStay', 'noAds'] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map((benefit) => (
        <IconText key={benefit} icon={Check} text={t(`premium.benefits.${benefit}`)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: '100%', gap: spacing.sm, marginBottom: spacing.xs },
});
